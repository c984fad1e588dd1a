import { readFile } from 'node:fs/promises';
import {
  addGalleryPhoto,
  createSecondSubjectPhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  openTab,
  setOnline,
  test,
} from './support';
import { exportFile, exportPdfPages } from './support/exports';

test('acceptance check 11: the history PDF holds only the filtered type', async ({
  page,
  account,
  launchApp,
}) => {
  const photo = await createSubjectPhoto();
  await account.verifyPhotos(photo, await createSecondSubjectPhoto());
  await account.runCheck('recognize', photo);
  await account.verifyPhotos(photo, await createStrangerPhoto());
  await launchApp();
  await openTab(page, 'History');

  await page.getByRole('radio', { name: 'Verify' }).click();
  const pages = await exportPdfPages(page);

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('2 entries · Verify only');
  expect(pages[0].match(/^.*\d+%$/gm)).toEqual([
    expect.stringMatching(/Verify No match/),
    expect.stringMatching(/Verify Match/),
  ]);
});

test('a name with markup prints as it was typed', async ({ page, account, launchApp }) => {
  const name = '<b>Zoë & Жанна</b>';
  await account.enrollPerson(name, [await createSubjectPhoto()]);
  await account.runCheck('recognize', await createSecondSubjectPhoto());
  await launchApp();
  await openTab(page, 'History');

  const [firstPage] = await exportPdfPages(page);

  expect(firstPage).toContain(name);
});

test('acceptance check 12: offline, Verify shows the banner and disables Compare', async ({
  page,
  launchApp,
}) => {
  const banner = page.getByRole('alert').filter({ hasText: 'No connection' });
  await launchApp();
  await setOnline(page, false);

  await getButton(page, 'Verify').click();
  await addGalleryPhoto(page, await createSubjectPhoto(), 'Add first photo');
  await addGalleryPhoto(page, await createSecondSubjectPhoto(), 'Add second photo');
  await expect(getButton(page, 'Remove second photo')).toBeVisible();

  await expect(banner).toBeVisible();
  await expect(getButton(page, 'Compare')).toBeDisabled();

  await setOnline(page, true);

  await expect(banner).toBeHidden();
  await expect(getButton(page, 'Compare')).toBeEnabled();
});

test('Retry loads the photos that failed to download', async ({ page, account, launchApp }) => {
  await account.verifyPhotos(await createSubjectPhoto(), await createSecondSubjectPhoto());
  await page.route('**/api/images/**', route => route.fulfill({ status: 500 }));
  await launchApp();
  await getButton(page, /^Match/).click();
  await expect(page.getByText('Couldn’t load the photo')).toHaveCount(2);

  await page.unrouteAll();
  await getButton(page, 'Retry').first().click();

  await expect(page.getByRole('img', { name: 'Checked photo' })).toHaveCount(2);
});

test.describe('after a restart with no network', () => {
  test.beforeEach(async ({ page, account, launchApp }) => {
    await account.verifyPhotos(await createSubjectPhoto(), await createSecondSubjectPhoto());
    await launchApp();
    await getButton(page, /^Match/).click();
    await expect(page.getByRole('img', { name: 'Checked photo' })).toHaveCount(2);
    await setOnline(page, false);
    await page.reload();
    await openTab(page, 'History');
  });

  test('the history exports as a partial report', async ({ page }) => {
    expect(await exportPdfPages(page)).toEqual([
      expect.stringMatching(/Partial report[^]*Verify Match/),
    ]);
  });

  test('a result exports as a PDF with both photos', async ({ page }) => {
    await getButton(page, /^Match/).click();

    const pdf = await readFile(await exportFile(page, 'PDF'), 'latin1');

    expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(2);
  });

  test('a result exports as a PNG', async ({ page }) => {
    await getButton(page, /^Match/).click();

    const png = await readFile(await exportFile(page, 'PNG'), 'latin1');

    expect(png.slice(1, 4)).toBe('PNG');
  });
});
