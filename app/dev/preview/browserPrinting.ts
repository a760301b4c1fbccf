import { addPageRule, getPaperSize } from '@/domain/html/pageLayout';

import { createFakePrinting, type FakePrinting } from '../fakes/fakePrinting';
import { getBrowserLocale } from './browserAdapters';

async function openPrintDialog(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
  frame.remove();
}

/** The browser's print dialog replaces the share sheet. `sharedDocuments` include the page rule. */
export function createBrowserPrinting(): FakePrinting {
  const printing = createFakePrinting();
  return {
    ...printing,
    async sharePdf({ name, html }) {
      const { region } = new Intl.Locale(getBrowserLocale().languageTag);
      const pagedHtml = addPageRule(html, getPaperSize(region));
      await printing.sharePdf({ name, html: pagedHtml });
      await openPrintDialog(pagedHtml);
    },
  };
}
