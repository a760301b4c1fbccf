import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, getPaperSize, PAGE_MARGIN_POINTS } from '@/domain/html/pageLayout';

import type { Printing } from '../printing';
import { shareTemporaryFile } from './fileSharing';

/** iOS takes the margins as an option. Android takes them only from CSS. */
function getPrintOptions(html: string): FilePrintOptions {
  const paperSize = getPaperSize(getLocales()[0].regionCode);
  if (Platform.OS === 'android') {
    // Without `textZoom`, the WebView applies the system's font scale to the page.
    return { ...paperSize, html: addPageRule(html, paperSize), textZoom: 100 };
  }
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...paperSize,
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const nativePrinting: Printing = {
  sharePdf: ({ name, html }) =>
    shareTemporaryFile({ name, mimeType: 'application/pdf' }, async (file) => {
      const { uri } = await printToFileAsync(getPrintOptions(html));
      await new File(uri).move(file);
    }),
};
