import type { SharedFile } from '@/platform/fileSharing';

/** The preview's share sheet. */
export function downloadFile({ name, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
