import { expect, getButton, openTab, test } from '../support';
import { captureScreen } from './captureScreen';
import { deferResponses, failNextResponse } from './stubs';

test('loading more rows', async ({ page, account, launchApp }) => {
  for (let index = 10; index < 65; index++) {
    await account.enrollPerson(`Visitor ${index}`);
  }
  await launchApp();
  await openTab(page, 'People');
  await getButton(page, /^Visitor 10,/).hover();
  await failNextResponse(page, '/people');
  const releaseResponses = await deferResponses(page, '/people');

  async function scrollUntilVisible(locator) {
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass();
    await page.mouse.wheel(0, 2000);
  }

  await scrollUntilVisible(page.getByRole('progressbar'));
  await captureScreen(page, 'people-loading-more');
  releaseResponses();
  await scrollUntilVisible(getButton(page, 'Retry'));
  await captureScreen(page, 'people-next-page-error');
});
