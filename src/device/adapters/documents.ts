import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';

import type { DocumentService } from '../services';

/** iOS rejects with this code when the user dismisses the print dialog. */
const dismissalSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

export const documents: DocumentService = {
  async print({ html, pageSize }) {
    try {
      await printAsync({ html, ...pageSize });
    } catch (error) {
      if (!dismissalSchema.safeParse(error).success) throw error;
    }
  },

  async sharePdf({ html, fileName, pageSize }) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    const namedFile = new File(Paths.cache, `${fileName}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
