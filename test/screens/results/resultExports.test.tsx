import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildAnalyzedFace,
  buildAnalyzeOperation,
  buildFailedOperation,
  buildVerifyOperation,
} from '../../factories';
import { advanceTime } from '../../renderApp';
import { pressButtons, waitUntilSettled } from '../../screenActions';
import { openResult } from './support';

/** The export card lies behind the screen, hidden from screen readers. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getExportCard() {
  return screen.getByTestId('export-card', INCLUDE_HIDDEN);
}

async function startPngExport() {
  await pressButtons('Export PNG');
  fireEvent(getExportCard(), 'layout');
  await waitUntilSettled();
}

async function finishImageLoads() {
  within(getExportCard())
    .queryAllByTestId('result-photo', INCLUDE_HIDDEN)
    .forEach(image => fireEvent(image, 'loadEnd'));
  await waitUntilSettled();
}

function buildGroupAnalysis() {
  return buildAnalyzeOperation({
    faces: [buildAnalyzedFace({ age: 31 }), buildAnalyzedFace({ age: 58 })],
  });
}

test('the saved PNG is shared', async () => {
  const { device } = await openResult(buildVerifyOperation());

  await startPngExport();
  await finishImageLoads();

  expect(device.sharedFiles).toMatchObject([
    { uri: device.gallery.savedUris[0], mimeType: 'image/png' },
  ]);
});

test('the card is not captured before its photos have loaded', async () => {
  const { device } = await openResult(buildVerifyOperation());

  await startPngExport();

  expect(device.gallery.savedUris).toEqual([]);
});

test('the exported card holds every analysed face', async () => {
  await openResult(buildGroupAnalysis());

  await startPngExport();

  expect(within(getExportCard()).getAllByLabelText(/^Age (31|58)/, INCLUDE_HIDDEN)).toHaveLength(2);
});

test('a denied photo permission fails the PNG export with a message', async () => {
  const { device } = await openResult(buildFailedOperation());
  device.gallery.canSave = false;

  await startPngExport();

  expect(screen.getByText('Can’t save the image')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

test.each([true, false])('a PNG export leaves no file when canSave is %s', async canSave => {
  const { device } = await openResult(buildFailedOperation());
  const captureSpy = jest.spyOn(device.platform.viewCapture, 'captureView');
  device.gallery.canSave = canSave;

  await startPngExport();

  expect(captureSpy).toHaveBeenCalled();
  expect(device.temporaryFiles.size).toBe(0);
});

test('a PDF export leaves no file', async () => {
  const { device } = await openResult(buildFailedOperation());

  await pressButtons('Export PDF');

  expect(device.pdfRequests).toHaveLength(1);
  expect(device.temporaryFiles.size).toBe(0);
});

test('a PDF is shared under its type and time', async () => {
  const { device } = await openResult(buildFailedOperation());

  await pressButtons('Export PDF');

  expect(device.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^likeness-verify-[\d-]+\.pdf$/) },
  ]);
});

test('the PDF draws the overlay that the card shows', async () => {
  const { device } = await openResult(buildAnalyzeOperation());
  await pressButtons('Wireframe');
  const [path] = screen.getByTestId('face-overlay').findAll(node => Boolean(node.props.d));

  await pressButtons('Export PDF');

  expect(path.props.d.split('M').length).toBeGreaterThan(1000);
  expect(device.pdfRequests[0].html).toContain(path.props.d);
});

test('a double tap starts one export', async () => {
  const { device } = await openResult(buildVerifyOperation());

  fireEvent.press(screen.getByLabelText('Export PDF'));
  fireEvent.press(screen.getByLabelText('Export PDF'));
  await waitUntilSettled();

  expect(device.pdfRequests).toHaveLength(1);
});

test('a failed export can be tried again', async () => {
  const { device } = await openResult(buildVerifyOperation());
  jest.spyOn(device.platform.pdf, 'createPdf').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButtons('Export PDF');
  expect(screen.getByText('Export failed')).toBeOnTheScreen();
  await pressButtons('Export PDF');

  expect(device.sharedFiles).toHaveLength(1);
});

test('leaving the result during an export opens no share sheet', async () => {
  const { device } = await openResult(buildVerifyOperation());
  jest
    .spyOn(device.platform.files, 'readBase64')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 1000, '')));

  await pressButtons('Export PDF', 'Back');
  await advanceTime(2000);

  expect(device.sharedFiles).toEqual([]);
});
