import { screen } from '@testing-library/react-native';
import { createFakes } from '../../createFakes';
import { buildAnalyzeOperation, buildVerifyOperation } from '../../factories';
import { pressButtons } from '../../screenActions';
import {
  buildEnrolledMatch,
  listRowOutcomes,
  openMatchedPerson,
  openResult,
  OPERATION_DATA,
  readDeviceData,
} from '../results/support';

describe('a deletion that is committed but times out', () => {
  test('erases a result before the history has reloaded', async () => {
    const { fakes, api } = await openResult(buildAnalyzeOperation());
    api.timeOutNext('deleteOperation');
    api.setDelay('listOperations', 10_000);

    await pressButtons('Delete result', 'Delete');

    expect(readDeviceData(fakes)).not.toMatch(OPERATION_DATA);
  });

  test('erases a person’s name and photos before the lists have reloaded', async () => {
    const fakes = await openMatchedPerson();
    fakes.api.timeOutNext('deletePerson');
    fakes.api.setDelay('listOperations', 10_000);
    fakes.api.setDelay('listPeople', 10_000);

    await pressButtons('Delete Person', 'Delete');

    expect(readDeviceData(fakes)).not.toMatch(/Ana Test|\.jpg/);
  });

  test('erases a face’s photo', async () => {
    const { api, account, device } = await openMatchedPerson();
    const { imageRef } = account.faces[0];
    api.timeOutNext('deleteFace');
    api.setDelay('listOperations', 10_000);
    api.setDelay('getOperation', 10_000);

    await pressButtons('Photo 1 of 1', 'Delete', 'Delete');

    expect([...device.storedFiles.keys()].join()).not.toContain(imageRef);
  });

  test.each([
    ['deleteOperation', ['Delete result', 'Delete']],
    ['deletePerson', [/^Ana Test, 75%/, 'Delete Person', 'Delete']],
    ['deleteFace', [/^Ana Test, 75%/, 'Photo 1 of 1', 'Delete', 'Delete']],
  ] as const)('erases the copy of the last export (%s)', async (routeName, buttonNames) => {
    const fakes = createFakes();
    await openResult(buildEnrolledMatch(fakes), fakes);
    const deleteSpy = jest.spyOn(fakes.device.platform.sharing, 'deleteSharedCopy');
    fakes.api.timeOutNext(routeName);

    await pressButtons(...buttonNames);

    expect(deleteSpy).toHaveBeenCalled();
  });

  test.each([
    ['deleteOperation', ['Delete result']],
    ['deletePerson', [/^Ana Test, 75%/, 'Delete Person']],
  ] as const)('shows the record as deleted after Cancel (%s)', async (routeName, buttonNames) => {
    const fakes = createFakes();
    await openResult(buildEnrolledMatch(fakes), fakes);
    fakes.api.timeOutNext(routeName);

    await pressButtons(...buttonNames, 'Delete', 'Cancel');

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test('is confirmed by a retry that finds the result gone', async () => {
    const { api } = await openResult(buildVerifyOperation());
    api.timeOutNext('deleteOperation');

    await pressButtons('Delete result', 'Delete', 'Delete');

    expect(screen.getByText('Result deleted')).toBeOnTheScreen();
  });
});

describe('a deletion that fails before its commit', () => {
  test('leaves the result in History', async () => {
    const { api } = await openResult(buildVerifyOperation());
    api.failNext('deleteOperation');

    await pressButtons('Delete result', 'Delete', 'Cancel', 'Back');

    expect(listRowOutcomes()).toEqual(['Match']);
  });

  test('leaves the person in the offline history', async () => {
    const { api, device } = await openMatchedPerson();
    api.failNext('deletePerson');

    await pressButtons('Delete Person', 'Delete');

    expect(device.storage.get('persist:history')).toContain('Ana Test');
  });
});
