import { createApiClient, TRANSFER_STALL_TIMEOUT_MS } from '@sorrel/api-client';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { installFakeRequests, type FakeRequest } from './support/fakeRequests';

const ARCHIVE_HEADERS = 'content-type: application/octet-stream\r\netag: "a"';

const api = createApiClient({ baseUrl: 'https://api.example', getToken: () => 'token' });
let getRequest: () => Promise<FakeRequest>;

beforeEach(() => {
  vi.useFakeTimers();
  getRequest = installFakeRequests();
});

afterEach(() => vi.unstubAllGlobals());

function encodeBody(text: string): ArrayBuffer {
  return Uint8Array.from(text, (character) => character.charCodeAt(0)).buffer;
}

function startUpload(expectedEtag: string | null = null): Promise<unknown> {
  return api.uploadBackup({ archive: new Blob(['a']), deviceId: 'phone', expectedEtag });
}

test('getTopics sends no token', async () => {
  void api.getTopics('K76.0');

  expect((await getRequest()).headers).not.toHaveProperty('Authorization');
});

test('downloadBackup returns the bytes and the ETag', async () => {
  const download = api.downloadBackup();
  (await getRequest()).respond(200, encodeBody('ab'), ARCHIVE_HEADERS);

  expect(await download).toEqual({ bytes: new Uint8Array([97, 98]), etag: '"a"' });
});

test('downloadBackup returns null for backup_not_found', async () => {
  const download = api.downloadBackup();
  const body = '{"error":{"code":"backup_not_found","message":""}}';
  (await getRequest()).respond(404, encodeBody(body));

  expect(await download).toBeNull();
});

test.each([200, 404])('downloadBackup rejects a web page with status %i', async (status) => {
  const download = api.downloadBackup();
  (await getRequest()).respond(status, encodeBody('<html>'), 'content-type: text/html\r\netag: 1');

  await expect(download).rejects.toMatchObject({ code: 'unexpected_response' });
});

test.each([
  [null, { 'If-None-Match': '*' }],
  ['"a"', { 'If-Match': '"a"' }],
])('uploadBackup with expectedEtag %s sends %o', async (expectedEtag, expectedHeaders) => {
  void startUpload(expectedEtag);

  expect((await getRequest()).headers).toMatchObject(expectedHeaders);
});

test('uploadBackup rejects a web page with status 200', async () => {
  const upload = startUpload();
  (await getRequest()).respond(200, '<html>');

  await expect(upload).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('an upload without progress times out', async () => {
  const error = startUpload().catch((reason: unknown) => reason);

  await vi.advanceTimersByTimeAsync(TRANSFER_STALL_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'timeout' });
});

test('progress restarts the stall timeout', async () => {
  const upload = startUpload();
  const request = await getRequest();

  await vi.advanceTimersByTimeAsync(TRANSFER_STALL_TIMEOUT_MS - 1);
  request.upload.dispatchEvent(new ProgressEvent('progress', { loaded: 1 }));
  await vi.advanceTimersByTimeAsync(TRANSFER_STALL_TIMEOUT_MS - 1);
  request.respond(200, '{"etag":"b"}');

  expect(await upload).toEqual({ etag: 'b' });
});

test('downloadBackup reports progress', async () => {
  const onProgress = vi.fn();
  void api.downloadBackup({ onProgress });

  const event = new ProgressEvent('progress', { loaded: 1, total: 4, lengthComputable: true });
  (await getRequest()).dispatchEvent(event);

  expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 1, totalBytes: 4 });
});
