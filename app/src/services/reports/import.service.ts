import {
  ImportError,
  MAX_IMPORT_BYTE_COUNT,
  parseExportFile,
  removeTombstones,
  type ExportFile,
} from '@/domain/export/exportFile';
import { fillProfile } from '@/domain/export/fillProfile';
import { PROFILE_ID, profileSchema, type Profile } from '@/domain/profile/profile';
import { RecordSetError, type RecordSet } from '@/domain/records/recordSet';
import { findFirstRecordDate } from '@/domain/reports/reportRecords';
import type { PickedFile } from '@/platform/filePicker';
import { splitProgress, type ProgressOptions } from '@/storage/progress';
import type { MergeCounts } from '@/storage/syncedTable';
import { createTimeSlicer } from '@/storage/timeSlicer';

import type { ReportDependencies } from './reportDependencies';

interface ValidatedExport extends ExportFile {
  records: RecordSet;
}

export interface ImportService {
  /** Writes nothing. Resolves to null on a cancellation, and rejects with an ImportError. */
  pickExport(options?: ProgressOptions): Promise<ValidatedExport | null>;
  /** Adds the file's records. Of two versions of one record, the later edit stays. */
  mergeExport(file: ValidatedExport, options?: ProgressOptions): Promise<MergeCounts>;
}

function checkSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
  throw new ImportError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`);
}

async function readPickedFile(file: PickedFile): Promise<string> {
  try {
    checkSize(file.byteCount);
    const text = await file.readText().catch((cause: unknown) => {
      throw new ImportError('unreadable', 'readText failed', { cause });
    });
    // A storage provider can report no size.
    checkSize(text.length);
    return text;
  } finally {
    file.deleteCopy();
  }
}

function findProfile({ collections }: RecordSet): Profile | undefined {
  const entries = Object.values(collections.profiles ?? {}).flat();
  return profileSchema.safeParse(entries.find(({ id }) => id === PROFILE_ID)).data;
}

export function createImportService({
  clock,
  database,
  filePicker,
}: ReportDependencies): ImportService {
  async function parseRecords(value: unknown, options?: ProgressOptions): Promise<RecordSet> {
    try {
      return removeTombstones(await database.records.parse(value, options));
    } catch (cause) {
      if (!(cause instanceof RecordSetError)) throw cause;
      throw new ImportError(cause.code === 'invalid' ? 'damaged' : cause.code, cause.message, {
        cause,
      });
    }
  }

  /** A merge keeps one whole profile, which can lack a value that the other has. */
  function completeProfile(records: RecordSet, prefersIncomingProfile: boolean): RecordSet {
    const local = database.profiles.findById(PROFILE_ID);
    const incoming = findProfile(records);
    if (!local || !incoming) return records;
    const profile =
      prefersIncomingProfile || incoming.updatedAt > local.updatedAt
        ? fillProfile(incoming, local, clock.getNow())
        : fillProfile(local, incoming, clock.getNow());
    if (!profile) return records;
    return { ...records, collections: { ...records.collections, profiles: { all: [profile] } } };
  }

  return {
    async pickExport(options) {
      const pickedFile = await filePicker.pickFile();
      if (!pickedFile) return null;
      const [parsing, validation] = splitProgress(options);
      const yieldIfDue = createTimeSlicer();
      const file = await parseExportFile(await readPickedFile(pickedFile), (fraction) => {
        parsing.onProgress?.(fraction);
        return yieldIfDue();
      });
      return { ...file, records: await parseRecords(file.records, validation) };
    },

    async mergeExport({ records, visitDetails }, options) {
      const prefersIncomingProfile = findFirstRecordDate(database) === undefined;
      const counts = await database.records.merge(
        completeProfile(records, prefersIncomingProfile),
        {
          ...options,
          prefersIncomingProfile,
        },
      );

      const { name, questions } = database.visitDetails.getSnapshot();
      database.visitDetails.setValue({
        name: name || visitDetails.name,
        questions: questions || visitDetails.questions,
      });
      return counts;
    },
  };
}
