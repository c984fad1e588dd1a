import { resolve } from 'node:path';
import { createDrawnPortrait } from '../../server/test/fixtures/drawnPortraits';
import { createCollage, expect, getButton, openTab, test } from '../support';

const OUTPUT_PATH = resolve(import.meta.dirname, '../../docs/images/screens.png');

test('the README picture, which shows drawn faces only', async ({ page, account, launchApp }) => {
  const portraits = await Promise.all([0, 1, 2].map(createDrawnPortrait));
  const groupPhoto = await createCollage([portraits[2], portraits[1]], {
    columnCount: 2,
    cellWidth: 480,
    cellHeight: 800,
  });
  await account.enrollPerson('Ana Test', [portraits[2]]);
  await account.verifyPhotos(portraits[1], portraits[2]);
  await account.runCheck('analyze', portraits[0]);
  await account.runCheck('recognize', groupPhoto);
  await account.enrollPerson('Chidi Test', [portraits[1]]);
  await account.enrollPerson('Dara Test', [portraits[0]]);
  await launchApp();

  const imageTags: string[] = [];
  async function appendScreenshot() {
    await page.waitForTimeout(1500);
    const base64 = (await page.screenshot()).toString('base64');
    imageTags.push(`<img style="border-radius: 40px" src="data:image/png;base64,${base64}">`);
  }

  await expect(page.getByLabel('People: 3')).toBeVisible();
  await appendScreenshot();
  await getButton(page, /1 unknown/).click();
  await appendScreenshot();
  await getButton(page, 'Back').click();
  await getButton(page, /.Analyze/).click();
  await page.getByRole('radio', { name: 'Wireframe' }).click();
  await appendScreenshot();
  await getButton(page, 'Back').click();
  await openTab(page, 'History');
  await appendScreenshot();

  const montagePage = await page.context().newPage();
  await montagePage.setContent(
    `<main style="display: flex; gap: 24px; width: max-content">${imageTags.join('')}</main>`,
  );
  await montagePage.getByRole('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
});
