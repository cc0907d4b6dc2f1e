import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';

import type { DocumentService, HtmlDocument } from '../services';

/** iOS rejects with this code when the user dismisses the print dialog. */
const dismissalSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

// Android's WebView otherwise applies the system font scale, which overflows a label's page.
const TEXT_ZOOM_PERCENT = 100;

function toPrintOptions({ html, pageSize }: HtmlDocument): FilePrintOptions {
  return { html, ...pageSize, textZoom: TEXT_ZOOM_PERCENT };
}

export const documents: DocumentService = {
  async print(document) {
    try {
      await printAsync(toPrintOptions(document));
    } catch (error) {
      if (!dismissalSchema.safeParse(error).success) throw error;
    }
  },

  async sharePdf(document) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    const printedFile = new File(uri);
    const namedFile = new File(printedFile.parentDirectory, `${document.fileName}.pdf`);
    await printedFile.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
