import {
  addGalleryPhoto,
  createGroupPhoto,
  createSecondSubjectPhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  openTab,
  test,
} from './support';

test('acceptance check 5: two photos of one subject match and are logged', async ({
  page,
  account,
  launchApp,
}) => {
  await launchApp();

  await getButton(page, 'Verify').click();
  await addGalleryPhoto(page, await createSubjectPhoto(), 'Add first photo');
  await addGalleryPhoto(page, await createSecondSubjectPhoto(), 'Add second photo');
  await getButton(page, 'Compare').click();

  await expect(page.getByRole('heading', { name: /^Match, .+ confidence$/ })).toBeVisible();
  const operations = await account.listOperations();
  expect(operations).toMatchObject([{ type: 'verify', status: 'done' }]);
  expect(operations[0].distance).toBeLessThanOrEqual(0.4);
  await expect(page.getByText(operations[0].distance!.toFixed(2), { exact: true })).toBeVisible();

  await page.reload();
  await openTab(page, 'History');
  await expect(getButton(page, /Match/)).toHaveCount(1);
});

test('acceptance check 6: a group photo has one named face and one unknown face', async ({
  page,
  account,
  launchApp,
}) => {
  await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  await account.enrollPerson('Ben Test', [await createStrangerPhoto(1)]);
  await launchApp();

  await getButton(page, 'Recognize').click();
  await addGalleryPhoto(page, await createGroupPhoto());
  await getButton(page, 'Identify').click();

  await expect(page.getByText('1 of 2 faces recognized')).toBeVisible();
  const annotatedPhoto = page.getByTestId('result-photo').locator('..');
  await expect(annotatedPhoto.getByText('Ana Test')).toHaveCount(1);
  await expect(annotatedPhoto.getByText('Unknown')).toHaveCount(1);
  await expect(page.getByText('Ben Test').filter({ visible: true })).toHaveCount(0);
});
