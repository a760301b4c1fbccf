import type { UploadFiles } from '@/platform/uploadFiles';

export const fakeUploadFiles: UploadFiles = {
  createPart: (bytes) => new Blob([bytes]),
  deletePart: () => undefined,
};
