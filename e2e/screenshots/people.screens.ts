import {
  createStrangerPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  openTab,
  setOnline,
  test,
} from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { deferResponses, failNextResponse } from './stubs';

const LONGEST_NAME = 'Wolfeschlegelsteinhausenbergerdorff Maximiliana Test-Zoë 김민준';

test('empty and failed states', async ({ page, launchApp }) => {
  await failNextResponse(page, '/stats');
  const releaseResponses = await deferResponses(page, '/{stats,people,operations}');
  await launchApp();
  await captureScreen(page, 'home-loading');
  await openTab(page, 'People');
  await captureScreen(page, 'people-loading');

  releaseResponses();
  await expect(page.getByText('No people enrolled yet')).toBeVisible();
  await captureScreen(page, 'people-empty');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-error');
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('People: 0')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await getButton(page, 'Enrol your first person').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'add-person-field-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Test');
  await captureScreen(page, 'add-person');
  const releasePerson = await deferResponses(page, '/people/');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'person-loading');
  releasePerson();
  await expect(getButton(page, 'Add Face')).toBeVisible();
  await captureScreen(page, 'person-empty');
});

test('populated states', async ({ page, account, launchApp }) => {
  const subjectPhoto = await createSubjectPhoto();
  for (const [index, name] of ['Ben', 'Chidi', 'Élodie', 'Farid', 'Gita', 'Hana'].entries()) {
    await account.enrollPerson(`${name} Test`, [await createStrangerPhoto(index)]);
  }
  await account.enrollPerson('Dara Test');
  await account.enrollPerson(LONGEST_NAME, Array(10).fill(subjectPhoto));
  await account.verifyPhotos(subjectPhoto, await createStrangerPhoto());
  await account.runCheck('recognize', await createStrangerPhoto());
  await launchApp();
  await expect(page.getByLabel('People: 8')).toBeVisible();
  await captureScreen(page, 'home');

  await failNextResponse(page, '/people');
  await openTab(page, 'People');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'people-error');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Ben Test,/)).toBeVisible();
  await captureScreen(page, 'people');

  await page.getByRole('textbox').fill('Zz');
  await expect(page.getByText('No one found')).toBeVisible();
  await captureScreen(page, 'people-no-results');

  await page.getByRole('textbox').fill('wolf');
  await getButton(page, /^Wolfe/).click();
  await captureScreenWithText(page, /^10 of 10 photos/, 'person');
  await getButton(page, 'Add Face').click();
  await captureScreen(page, 'person-at-limit');
  await expect(page.getByText(/^Limit 10/)).toBeHidden();

  await getButton(page, 'Photo 1 of 10').click();
  await captureScreen(page, 'person-photo');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this photo?')).toBeVisible();
  await captureScreen(page, 'person-delete-photo');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Delete Person').click();
  await captureScreen(page, 'person-delete');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('ben test');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Someone already has this name/)).toBeVisible();
  await captureScreen(page, 'person-name-taken');

  await setOnline(page, false);
  await captureScreen(page, 'person-rename-offline');
  await page.reload();
  await expect(page.getByLabel('People: 8')).toBeVisible();
  await captureScreen(page, 'home-offline');
  await openTab(page, 'People');
  await captureScreen(page, 'people-offline');
});

test('a person that cannot be shown', async ({ page, account, launchApp }) => {
  const person = await account.enrollPerson('Ana Test');
  await launchApp();
  await failNextResponse(page, `/people/${person.id}`);
  await getButton(page, 'Ana Test').click();
  await captureScreenWithText(page, 'Retry', 'person-error');

  // Formatting this date throws during the render.
  const json = { ...person, createdAt: 'not a date' };
  await page.route(`**/api/people/${person.id}`, route => route.fulfill({ json }));
  await getButton(page, 'Retry').click();
  await captureScreenWithText(page, 'Start again', 'error-boundary');
});
