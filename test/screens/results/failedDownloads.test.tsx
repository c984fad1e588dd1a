import { screen } from '@testing-library/react-native';
import { createFakes } from '../../createFakes';
import {
  buildAnalyzeOperation,
  buildFailedOperation,
  buildLivenessOperation,
} from '../../factories';
import { findButton, pressButtons, waitUntilSettled } from '../../screenActions';
import { openFirstRow, openHistory, openResult } from './support';

async function openResultWithFailedPhoto() {
  const fakes = createFakes();
  const downloadSpy = jest
    .spyOn(fakes.device.platform.files, 'downloadFile')
    .mockResolvedValue(500);
  return { ...(await openResult(buildLivenessOperation(), fakes)), downloadSpy };
}

async function openFailedMesh() {
  // The newer entries keep the analysis out of the prefetch.
  const app = await openHistory([
    buildAnalyzeOperation(),
    ...Array.from({ length: 50 }, () => buildFailedOperation()),
  ]);
  app.api.failNext('getOperation');
  await pressButtons('Analyze');
  await openFirstRow();
  await pressButtons('Mesh');
  return app;
}

test('a photo that fails to download online is reported as not loaded', async () => {
  await openResultWithFailedPhoto();

  expect(screen.getByText('Couldn’t load the photo')).toBeOnTheScreen();
});

test('the PDF reports the photo as not loaded', async () => {
  const { device } = await openResultWithFailedPhoto();

  await pressButtons('Export PDF');

  expect(device.pdfRequests[0].html).toContain('Couldn’t load the photo');
});

test('Retry loads the photo', async () => {
  const { downloadSpy } = await openResultWithFailedPhoto();
  downloadSpy.mockRestore();

  await pressButtons('Retry');

  expect(screen.getByRole('img', { name: 'Checked photo' })).toBeOnTheScreen();
});

test('a Retry that fails requests the photo once', async () => {
  const { downloadSpy } = await openResultWithFailedPhoto();
  downloadSpy.mockClear();

  await pressButtons('Retry');

  expect(downloadSpy.mock.calls.filter(([{ url }]) => url.endsWith('size=full'))).toHaveLength(1);
});

test('a reconnection loads the photo', async () => {
  const { device, downloadSpy } = await openResultWithFailedPhoto();
  device.setOnline(false);
  expect(await screen.findByText('Photo not available offline')).toBeOnTheScreen();
  downloadSpy.mockRestore();

  device.setOnline(true);
  await waitUntilSettled();

  expect(screen.getByRole('img', { name: 'Checked photo' })).toBeOnTheScreen();
});

test('a 401 for a photo returns to Sign-in', async () => {
  const { account, downloadSpy } = await openResultWithFailedPhoto();
  downloadSpy.mockRestore();
  account.tokens.clear();

  await pressButtons('Retry');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('a mesh that fails to download online is reported as not loaded', async () => {
  await openFailedMesh();

  expect(screen.getByText('Couldn’t load the mesh')).toBeOnTheScreen();
});

test('Retry loads the mesh', async () => {
  const { device } = await openFailedMesh();

  await pressButtons('Retry', 'Export PDF');

  expect(device.pdfRequests[0].html).toMatch(/<img[^]*fill="rgb/);
});
