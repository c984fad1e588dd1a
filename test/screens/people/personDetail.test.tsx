import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakes } from '../../createFakes';
import { advanceTime, renderApp } from '../../renderApp';
import { fillField, pressButtons, waitUntilSettled } from '../../screenActions';

async function openPerson() {
  const fakes = createFakes();
  const person = fakes.account.addPerson({ name: 'Ana Test', faceCount: 2 });
  await renderApp({ fakes });
  await pressButtons('Ana Test');
  await screen.findByText(/^2 of 10 photos/);
  const listCachedPaths = () => [...fakes.device.storedFiles.keys()].join();
  return { ...fakes, person, listCachedPaths };
}

test('renaming shows the new name', async () => {
  await openPerson();
  await pressButtons('Rename');
  await fillField('Name', 'Anna Test');
  await pressButtons('Save');

  expect(await screen.findByRole('heading', { name: 'Anna Test' })).toBeOnTheScreen();
});

test('a photo can be deleted without a long press', async () => {
  await openPerson();
  await pressButtons('Photo 1 of 2', 'Delete', 'Delete');

  expect(await screen.findByText(/^1 of 10 photos/)).toBeOnTheScreen();
});

test('deleting a photo removes its cached files', async () => {
  const { person, listCachedPaths } = await openPerson();
  const { imageRef } = person.faces[0];
  await pressButtons('Photo 1 of 2');
  expect(listCachedPaths()).toContain(imageRef);

  await pressButtons('Delete', 'Delete');
  expect(listCachedPaths()).not.toContain(imageRef);
});

test('pull to refresh downloads a photo that failed to load', async () => {
  const fakes = createFakes();
  const { faces } = fakes.account.addPerson({ name: 'Ana Test', faceCount: 1 });
  const downloadSpy = jest
    .spyOn(fakes.device.platform.files, 'downloadFile')
    .mockResolvedValue(500);
  await renderApp({ fakes });
  await pressButtons('Ana Test');
  downloadSpy.mockRestore();

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await waitUntilSettled();

  expect([...fakes.device.storedFiles.keys()].join()).toContain(faces[0].imageRef);
});

test('cancelling Delete Person deletes nothing', async () => {
  const { account } = await openPerson();
  await pressButtons('Delete Person', 'Cancel');

  expect(account.people).toHaveLength(1);
});

test('Delete Person leaves neither name nor images on the phone', async () => {
  const { device, listCachedPaths } = await openPerson();
  await pressButtons('Delete Person', 'Delete');
  await advanceTime(1000);

  expect(listCachedPaths()).toBe('');
  expect([...device.storage.values()].join()).not.toContain('Ana Test');
});

test('a failed deletion is reported in the dialog', async () => {
  const { api } = await openPerson();
  api.failNext('deletePerson');
  await pressButtons('Delete Person', 'Delete');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('retrying a deletion that timed out succeeds', async () => {
  const { api } = await openPerson();
  api.timeOutNext('deletePerson');
  await pressButtons('Delete Person', 'Delete', 'Delete');

  expect(await screen.findByText('Person deleted')).toBeOnTheScreen();
});

describe('a person deleted on another phone', () => {
  async function openDeletedPerson() {
    const app = await openPerson();
    await pressButtons('Back');
    app.account.deletePerson(app.person.id);
    await pressButtons('Ana Test');
    return app;
  }

  test('is reported as unavailable', async () => {
    await openDeletedPerson();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('offers to go back', async () => {
    await openDeletedPerson();
    await pressButtons('Go back');

    expect(screen.getByRole('button', { name: 'Recognize' })).toBeOnTheScreen();
  });

  test('leaves Home once opened', async () => {
    await openDeletedPerson();

    await pressButtons('Back');

    expect(screen.queryByRole('button', { name: 'Ana Test' })).toBeNull();
  });

  test('has no cached images once opened', async () => {
    const { listCachedPaths } = await openDeletedPerson();

    expect(listCachedPaths()).toBe('');
  });
});
