import { shareAsync } from 'expo-sharing';

import { writePdfFile } from './pdfFile';
import type { PdfPort } from './port';

export const pdf: PdfPort = {
  openLabel: 'Share PDF',
  async open(page) {
    await shareAsync(await writePdfFile(page), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: page.title,
    });
  },
};
