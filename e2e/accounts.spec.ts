import {
  addGalleryPhoto,
  createCredentials,
  createSubjectPhoto,
  expect,
  fillCredentials,
  getButton,
  openTab,
  signIn,
  test,
  TestAccount,
} from './support';

test('acceptance check 1: a new account starts empty', async ({ page, openApp }) => {
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await fillCredentials(page, createCredentials());
  await getButton(page, 'Create account').click();

  for (const label of ['People: 0', 'Faces: 0', 'Today: 0']) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
  await openTab(page, 'People');
  await expect(page.getByText('No people enrolled yet')).toBeVisible();
});

test("acceptance check 7: an account neither lists nor recognises another account's people", async ({
  page,
  account,
  launchApp,
}) => {
  const photo = await createSubjectPhoto();
  await account.enrollPerson('Ana Test', [photo]);
  await launchApp();
  await openTab(page, 'People');
  await expect(getButton(page, 'Ana Test, 1 photo')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await signIn(page, await TestAccount.registerAccount());

  await openTab(page, 'People');
  await expect(page.getByText('No people enrolled yet')).toBeVisible();
  await openTab(page, 'Home');
  await getButton(page, 'Recognize').click();
  await addGalleryPhoto(page, photo);
  await getButton(page, 'Identify').click();
  await expect(page.getByText('Face not recognized')).toBeVisible();
  await expect(page.getByText('Ana Test')).toHaveCount(0);
});
