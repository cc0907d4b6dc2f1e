import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments: string[]) => ({
    uri: segments.join('/'),
    parentDirectory: 'file:///cache/Print',
    move: jest.fn(),
  })),
}));

const invoice = { html: '<p>Hóa đơn</p>', fileName: 'UC-1', pageSize: { width: 595, height: 842 } };

test('a dismissed print dialog is no failure', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(documents.print(invoice)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(documents.print(invoice)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test("the shared PDF has the document's name", async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
  await documents.sharePdf(invoice);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Print/UC-1.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a document prints at its page size, whatever the system font scale', async () => {
  jest.mocked(printAsync).mockResolvedValue();
  await documents.print(invoice);
  const expected = { html: invoice.html, width: 595, height: 842, textZoom: 100 };
  expect(printAsync).toHaveBeenLastCalledWith(expected);
});
