import type { BundledFiles } from '../bundledFiles';

export const nativeBundledFiles: BundledFiles = {};
