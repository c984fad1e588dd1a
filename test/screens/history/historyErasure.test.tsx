import { screen } from '@testing-library/react-native';
import { createFakes } from '../../createFakes';
import { buildAnalyzeOperation, buildFailedOperation, buildVerifyOperation } from '../../factories';
import { pressButtons, waitUntilSettled } from '../../screenActions';
import {
  buildEnrolledMatch,
  listRowOutcomes,
  openFirstRow,
  openHistory,
  openMatchedPerson,
  openResult,
  OPERATION_DATA,
  readDeviceData,
  refreshHistory,
  renamePerson,
} from '../results/support';

test('deleting a result erases it on the server and the phone', async () => {
  const { fakes, account } = await openResult(buildAnalyzeOperation());
  expect(readDeviceData(fakes)).toMatch(OPERATION_DATA);

  await pressButtons('Delete result', 'Delete');

  expect(account.operations).toEqual([]);
  expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
});

test('deleting a result whose request failed returns to History', async () => {
  const fakes = createFakes();
  fakes.api.failNext('getOperation');
  await openResult(buildVerifyOperation(), fakes);

  await pressButtons('Delete result', 'Delete');

  expect(screen.getByText('No operations yet')).toBeOnTheScreen();
});

test('deleting an open result that no list holds any more erases its photos', async () => {
  const { fakes, account, device } = await openResult(buildVerifyOperation());
  device.setOnline(false);
  account.operations.push(...Array.from({ length: 500 }, () => buildFailedOperation()));
  device.setOnline(true);
  await waitUntilSettled();
  expect(readDeviceData(fakes)).toContain('.jpg');

  await pressButtons('Delete result', 'Delete');

  expect([...device.storedFiles.keys()]).toEqual([]);
});

test('a result that arrives after its deletion is not kept', async () => {
  const fakes = createFakes();
  const releaseResponse = fakes.api.deferNext('getOperation');
  await openResult(buildAnalyzeOperation(), fakes);
  await pressButtons('Delete result', 'Delete');

  releaseResponse();
  await waitUntilSettled();

  expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
});

test('cancelling the confirmation deletes nothing', async () => {
  const { account } = await openResult(buildVerifyOperation());

  await pressButtons('Delete result', 'Cancel');

  expect(account.operations).toHaveLength(1);
});

test('a refresh erases a result that was deleted on another phone', async () => {
  const { fakes, account } = await openHistory([buildAnalyzeOperation()]);
  account.operations = [];

  await refreshHistory();

  expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
});

test('a refresh also erases a deleted entry beyond the first page', async () => {
  const operations = Array.from({ length: 60 }, () => buildFailedOperation());
  const { fakes, account } = await openHistory(operations);
  expect(readDeviceData(fakes)).toContain(operations[0].id);
  account.operations = operations.slice(1);

  await refreshHistory();

  expect(readDeviceData(fakes)).not.toContain(operations[0].id);
});

test('opening a result that was deleted on another phone erases it', async () => {
  const { fakes, account } = await openHistory([buildVerifyOperation()]);
  account.operations = [];

  await openFirstRow();

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
});

test('a rename erases the old name before the history has reloaded', async () => {
  const fakes = await openMatchedPerson();
  fakes.api.setDelay('listOperations', 10_000);

  await renamePerson('Bea Sample');

  expect(fakes.device.storage.get('persist:history')).not.toContain('Ana Test');
});

test('a rename reaches the open result and the list', async () => {
  await openMatchedPerson();

  await renamePerson('Bea Sample');

  await pressButtons('Back');
  expect(screen.getByLabelText(/^Bea Sample, 75%/)).toBeOnTheScreen();
  await pressButtons('Back');
  expect(listRowOutcomes()).toEqual(['Bea Sample']);
});

test('deleting a person erases their name and photos before the history has reloaded', async () => {
  const fakes = await openMatchedPerson();
  fakes.api.setDelay('listOperations', 10_000);

  await pressButtons('Delete Person', 'Delete');

  expect(readDeviceData(fakes)).not.toMatch(/Ana Test|\.jpg/);
});

test.each([
  ['a result', ['Delete result', 'Delete']],
  ['a person', [/^Ana Test, 75%/, 'Delete Person', 'Delete']],
  ['a face', [/^Ana Test, 75%/, 'Photo 1 of 1', 'Delete', 'Delete']],
])('deleting %s erases the copy of the last export', async (_recordName, buttonNames) => {
  const fakes = createFakes();
  await openResult(buildEnrolledMatch(fakes), fakes);
  const deleteSpy = jest.spyOn(fakes.device.platform.sharing, 'deleteSharedCopy');

  await pressButtons(...buttonNames);

  expect(deleteSpy).toHaveBeenCalled();
});

test('signing out erases the history', async () => {
  const { fakes } = await openHistory([buildAnalyzeOperation()]);

  await pressButtons('Settings', 'Sign out');

  expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
});

test.each(['listOperations', 'getOperation', 'getImage'] as const)(
  'a %s response that arrives after sign-out is not stored',
  async routeName => {
    const fakes = createFakes();
    const releaseResponse = fakes.api.deferNext(routeName);
    await openHistory([buildAnalyzeOperation()], fakes);
    await pressButtons('Settings', 'Sign out');

    releaseResponse();
    await waitUntilSettled();

    expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
  },
);
