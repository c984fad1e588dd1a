import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderApp } from '../../renderApp';
import { fillField, findButton, openScreen, pressButtons, searchByName } from '../../screenActions';

function openPeople(...names: string[]) {
  return openScreen(['People'], ({ account }) =>
    names.forEach(name => account.addPerson({ name })),
  );
}

async function submitName(name: string) {
  await pressButtons('Add person');
  await fillField('Name', name);
  await pressButtons('Continue');
}

test('search keeps the names with that prefix', async () => {
  await openPeople('Ana Test', 'Dana Test');
  await searchByName(' aN');

  expect(screen.getAllByRole('button', { name: /Test/ })).toHaveLength(1);
  expect(screen.getByText('Ana Test')).toBeOnTheScreen();
});

test('a search with no results says so', async () => {
  await openPeople('Ana Test');
  await searchByName('Z');

  expect(await screen.findByText('No one found')).toBeOnTheScreen();
});

test('a new person opens in Person Detail', async () => {
  await openPeople();
  await submitName('Ana Test');

  expect(await screen.findByText(/^0 of 10 photos/)).toBeOnTheScreen();
});

test('an empty Home leads to adding a person', async () => {
  await openScreen(['Enrol your first person']);

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('a new person is in the list after going back', async () => {
  await openPeople();
  await submitName('Ana Test');
  await pressButtons('Back');

  expect(await findButton('Ana Test, No photos yet')).toBeOnTheScreen();
});

test('a taken name is reported beside the field', async () => {
  await openPeople('Ana Test');
  await submitName('ANA TEST');

  expect(await screen.findByText(/^Someone already has this name/)).toBeOnTheScreen();
});

test('retrying a creation that timed out opens the person', async () => {
  const { api } = await openPeople();
  api.timeOutNext('createPerson');
  await submitName('Ana Test');
  await screen.findByText('Server slow, retry');
  await pressButtons('Continue');

  expect(await screen.findByText(/^0 of 10 photos/)).toBeOnTheScreen();
});

test('Android’s back button closes the sheet and keeps the typed name', async () => {
  await openPeople();
  await pressButtons('Add person');
  await fillField('Name', 'Ana');
  const openModal = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible)!;
  act(() => openModal.props.onRequestClose());
  expect(screen.queryByLabelText('Name')).toBeNull();

  await pressButtons('Add person');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('a failed list loads on Retry', async () => {
  const { api, account } = await renderApp();
  await screen.findByLabelText('People: 0');
  account.addPerson({ name: 'Ana Test' });
  api.failNext('listPeople');
  await pressButtons('People', 'Retry');

  expect(await findButton(/^Ana Test/)).toBeOnTheScreen();
});

test('a list that is opened offline says so', async () => {
  const { device } = await renderApp();
  device.setOnline(false);
  await pressButtons('People');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('the list loads by itself when the connection returns', async () => {
  const { device, account } = await renderApp();
  account.addPerson({ name: 'Ana Test' });
  device.setOnline(false);
  await pressButtons('People');
  device.setOnline(true);

  expect(await findButton(/^Ana Test/)).toBeOnTheScreen();
});
