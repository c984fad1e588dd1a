import { screen } from '@testing-library/react-native';
import { createFakes } from '../../createFakes';
import { renderApp } from '../../renderApp';
import { findButton, pressButtons } from '../../screenActions';

async function openVerifyWithFirstPhoto() {
  const fakes = createFakes();
  const person = fakes.account.addPerson({ name: 'Ana Test', faceCount: 1 });
  fakes.account.addPerson({ name: 'Ben Test' });
  await renderApp({ fakes });
  await pressButtons('Verify', 'Add first photo', 'Gallery');
  return { ...fakes, person };
}

test('Compare is disabled with one photo', async () => {
  await openVerifyWithFirstPhoto();

  expect(await findButton('Compare')).toBeDisabled();
});

test('a refusal marks the slot that caused it', async () => {
  const { api } = await openVerifyWithFirstPhoto();
  api.refuseNext('verifyFaces', 'NO_FACE', { imageIndex: 1 });
  await pressButtons('Add second photo', 'Gallery', 'Compare');

  expect(await screen.findByLabelText(/^Problem with/)).toHaveAccessibleName(
    'Problem with the second photo',
  );
});

test('replacing the refused photo enables Compare', async () => {
  const { api } = await openVerifyWithFirstPhoto();
  api.refuseNext('verifyFaces', 'NO_FACE', { imageIndex: 1 });
  await pressButtons('Add second photo', 'Gallery', 'Compare', 'Replace second photo', 'Gallery');

  expect(await findButton('Compare')).toBeEnabled();
});

test('an enrolled person replaces the second photo in the request', async () => {
  const { api, person } = await openVerifyWithFirstPhoto();
  await pressButtons('Add second photo', 'Gallery');
  await pressButtons('Replace second photo', 'Enrolled person', /^Ana Test/, 'Compare');

  expect(api.getRequests('verifyFaces')[0].body).toEqual({
    firstImage: expect.any(String),
    personId: person.id,
  });
});

test('a person with no photos cannot be chosen', async () => {
  await openVerifyWithFirstPhoto();
  await pressButtons('Add second photo', 'Enrolled person');

  expect(await findButton(/^Ben Test/)).toBeDisabled();
});
