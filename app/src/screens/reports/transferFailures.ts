import type { DialogMessage } from '@/components/feedback/useShowMessage';
import { ImportError, type ImportErrorCode } from '@/domain/export/exportFile';

export const EXPORT_FAILURE: DialogMessage = {
  title: 'We couldn’t make the file',
  body: 'Your phone may be out of storage. Free up some space and try again.',
};

const INTERRUPTED_IMPORT: DialogMessage = {
  title: 'The import didn’t finish',
  body: 'Nothing on this phone was lost. Free up some storage, then import the same file again.',
};

const MESSAGES_BY_ERROR_CODE: Record<ImportErrorCode, DialogMessage> = {
  tooLarge: {
    title: 'That file is too big',
    body: 'Sorrel imports files of up to 64 MB. Check that you chose the right one.',
  },
  unreadable: {
    title: 'We couldn’t open that file',
    body: 'Check that it’s a Sorrel export and that it’s saved on this phone.',
  },
  foreign: {
    title: 'That isn’t a Sorrel export',
    body: 'Choose a file whose name starts with “sorrel-export” and ends in “.json”.',
  },
  damaged: {
    title: 'That file is damaged',
    body: 'Part of it is missing or has been changed. Try another copy, or export again.',
  },
  newerFormat: {
    title: 'Update Sorrel first',
    body: 'That file comes from a newer version of the app.',
  },
};

export function getImportFailure(error: unknown): DialogMessage {
  if (!(error instanceof ImportError)) return INTERRUPTED_IMPORT;
  const { title, body } = MESSAGES_BY_ERROR_CODE[error.code];
  return { title, body: `${body} Nothing on this phone has changed.` };
}
