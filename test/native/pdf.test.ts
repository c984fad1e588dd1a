import { generatePDF } from 'react-native-html-to-pdf';
import { pdf } from '../../src/platform/native/pdf';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/caches/report1234.pdf' })),
}));

const request = { html: '<p>Match</p>', fileName: 'report', pageWidth: 600, pageHeight: 900.2 };

test('resolves to a file URI', async () => {
  expect(await pdf.createPdf(request)).toBe('file:///caches/report1234.pdf');
});

test('rounds the page size up to whole points', async () => {
  await pdf.createPdf(request);
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 600, height: 901 }),
  );
});

test('prints on a white page without padding', async () => {
  await pdf.createPdf(request);
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ bgColor: '#FFFFFF', padding: 0 }),
  );
});
