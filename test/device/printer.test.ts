import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { systemPrinter } from '@/device/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Link</p>', widthPt: 595, heightPt: 842 };

beforeEach(() => {
  shareAsync.mockReset();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-uuid.pdf');
    file.create();
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints on the document’s paper', async () => {
  await systemPrinter.sharePdf('Link.pdf', DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
  });
});

it('shares the PDF under its name', async () => {
  await systemPrinter.sharePdf('Mestas [2].pdf', DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Mestas%20%5B2%5D\.pdf$/),
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }
  );
});

it('replaces an earlier PDF of the same name', async () => {
  await systemPrinter.sharePdf('Link.pdf', { ...DOCUMENT, html: 'old' });

  await systemPrinter.sharePdf('Link.pdf', DOCUMENT);

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(
    DOCUMENT.html
  );
});
