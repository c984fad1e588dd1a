import { screen } from '@testing-library/react-native';
import {
  buildAnalyzeOperation,
  buildFailedOperation,
  buildLivenessOperation,
  buildVerifyOperation,
} from '../../factories';
import { pressButtons, waitUntilSettled } from '../../screenActions';
import { listRowOutcomes, openFirstRow, openHistory, restartAppOffline } from '../results/support';

test('filters work on the cached entries after an offline restart', async () => {
  const { fakes } = await openHistory([buildVerifyOperation(), buildLivenessOperation()]);
  await restartAppOffline(fakes);

  await pressButtons('Verify');

  expect(listRowOutcomes()).toEqual(['Match']);
});

test('an offline history report says that it is partial', async () => {
  const { fakes, device } = await openHistory([buildVerifyOperation()]);
  await restartAppOffline(fakes);

  await pressButtons('Export PDF');

  expect(device.pdfRequests[0].html).toContain('Partial report');
});

test('a recent analysis that was never opened exports its photo and mesh offline', async () => {
  const { fakes, device } = await openHistory([buildAnalyzeOperation()]);
  await restartAppOffline(fakes);
  await openFirstRow();

  await pressButtons('Mesh', 'Export PDF');

  expect(device.pdfRequests[0].html).toMatch(/<img[^]*fill="rgb/);
});

test('a result older than the newest 50 exports its metrics without the photo', async () => {
  const operations = [
    buildLivenessOperation(),
    ...Array.from({ length: 50 }, () => buildFailedOperation()),
  ];
  const { fakes, device } = await openHistory(operations);
  await restartAppOffline(fakes);
  await pressButtons('Liveness');
  await openFirstRow();

  await pressButtons('Export PDF');

  expect(screen.getByText('Photo not available offline')).toBeOnTheScreen();
  expect(device.pdfRequests[0].html).toMatch(/Photo not available offline[^]*88 \/ 100/);
});

test('the list refreshes itself when the connection returns', async () => {
  const { fakes, account, device } = await openHistory([buildVerifyOperation()]);
  await restartAppOffline(fakes);
  account.addOperation(buildLivenessOperation());

  device.setOnline(true);
  await waitUntilSettled();

  expect(listRowOutcomes()).toEqual(['Live', 'Match']);
});

test('a truncated analysis file is downloaded again', async () => {
  const { fakes, device } = await openHistory([buildAnalyzeOperation()]);
  const [path, file] = [...device.storedFiles].find(([path]) => path.endsWith('.json'))!;
  device.storedFiles.set(path, { ...file, content: file.content.slice(0, 100) });

  await openHistory([], fakes);
  await openFirstRow();

  expect(device.storedFiles.get(path)?.content).toBe(file.content);
});

test('the stored history holds no mesh', async () => {
  const { device } = await openHistory([buildAnalyzeOperation()]);

  await openFirstRow();

  expect(device.storage.get('persist:history')).toContain('analyze');
  expect(device.storage.get('persist:history')).not.toContain('landmarks');
});
