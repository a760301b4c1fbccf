import type { AxiosInstance, AxiosProgressEvent, AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError } from './api-error';
import { TRANSFER_STALL_TIMEOUT_MS } from './client-options';
import { convertRequestError } from './request-error';
import type { BackupInfo } from './types';

const ARCHIVE_MEDIA_TYPE = 'application/octet-stream';

/** React Native cannot build a Blob from bytes, so its `FormData` takes a file instead. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export interface TransferProgress {
  transferredBytes: number;
  /** Null when the platform doesn't report it. An upload's total includes multipart framing. */
  totalBytes: number | null;
}

interface TransferOptions {
  onProgress?: (progress: TransferProgress) => void;
}

export interface BackupUpload extends TransferOptions {
  archive: Blob | NativeFilePart;
  /** 1 to 64 letters, digits, `-` or `_`. */
  deviceId: string;
  /** The ETag of the backup to replace, or null if there must be none. */
  expectedEtag: string | null;
}

interface BackupDownload {
  bytes: Uint8Array<ArrayBuffer>;
  etag: string;
}

export interface BackupTransfers {
  /** Resolves to null when the account has no backup. */
  downloadBackup(options?: TransferOptions): Promise<BackupDownload | null>;
  /** Rejects with `precondition_failed` unless `expectedEtag` is current. */
  uploadBackup(upload: BackupUpload): Promise<BackupInfo>;
}

export function createBackupTransfers(
  http: AxiosInstance,
  getAuthHeaders: () => Promise<Record<string, string>>,
): BackupTransfers {
  /** Has no total timeout: it fails after `TRANSFER_STALL_TIMEOUT_MS` without progress. */
  async function sendTransfer(
    config: AxiosRequestConfig,
    progressOption: 'onUploadProgress' | 'onDownloadProgress',
    { onProgress }: TransferOptions,
  ): Promise<AxiosResponse<unknown>> {
    const headers = { ...config.headers, ...(await getAuthHeaders()) };
    const controller = new AbortController();
    const startStallTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), TRANSFER_STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    let isSettled = false;

    function handleProgress({ loaded, total }: AxiosProgressEvent): void {
      // axios throttles progress events, so the last one can follow the response.
      if (isSettled) return;
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      onProgress?.({ transferredBytes: loaded, totalBytes: total ?? null });
    }

    try {
      return await http.request<unknown>({
        ...config,
        url: '/backup',
        headers,
        timeout: 0,
        signal: controller.signal,
        [progressOption]: handleProgress,
      });
    } catch (error) {
      throw controller.signal.aborted
        ? new ApiError('timeout', `No data was transferred for ${TRANSFER_STALL_TIMEOUT_MS} ms.`)
        : convertRequestError(error);
    } finally {
      isSettled = true;
      clearTimeout(stallTimer);
    }
  }

  async function downloadBackup(options: TransferOptions = {}): Promise<BackupDownload | null> {
    try {
      const config: AxiosRequestConfig = { responseType: 'arraybuffer' };
      const { data, headers } = await sendTransfer(config, 'onDownloadProgress', options);
      if (headers['content-type'] !== ARCHIVE_MEDIA_TYPE || typeof headers.etag !== 'string') {
        throw new ApiError('unexpected_response', 'The response is not an archive with an ETag.');
      }
      return { bytes: new Uint8Array(data as ArrayBuffer), etag: headers.etag };
    } catch (error) {
      if (error instanceof ApiError && error.code === 'backup_not_found') return null;
      throw error;
    }
  }

  async function uploadBackup(upload: BackupUpload): Promise<BackupInfo> {
    const { archive, deviceId, expectedEtag } = upload;
    const form = new FormData();
    // The DOM's type of `append` doesn't include React Native's file part.
    form.append('archive', archive as Blob);
    const config: AxiosRequestConfig = {
      method: 'PUT',
      params: { deviceId },
      data: form,
      headers: expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag },
    };
    const { data } = await sendTransfer(config, 'onUploadProgress', upload);
    if (typeof data !== 'object' || data === null || !('etag' in data)) {
      throw new ApiError('unexpected_response', 'The response to the upload has no etag.');
    }
    return data as BackupInfo;
  }

  return { downloadBackup, uploadBackup };
}
