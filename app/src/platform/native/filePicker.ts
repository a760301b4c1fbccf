import type { FilePicker } from '../filePicker';

export const nativeFilePicker: FilePicker = {};
