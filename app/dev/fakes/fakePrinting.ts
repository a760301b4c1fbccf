import type { PrintedDocument, Printing } from '@/platform/printing';

export interface FakePrinting extends Printing {
  /** Every document that reached the share sheet, oldest first. */
  sharedDocuments: PrintedDocument[];
}

export function createFakePrinting(): FakePrinting {
  const sharedDocuments: PrintedDocument[] = [];
  return {
    sharedDocuments,
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}
