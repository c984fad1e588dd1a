import type { Page } from '@playwright/test';
import { createHeadFrame } from '../../server/test/fixtures/headTurn';
import { createPrintFrame } from '../../server/test/fixtures/print';
import { createSubjectPhoto, expect, getButton, test } from '../support';
import { installFrameClock } from './frameClock';
import { installPromptedCamera } from './promptedCamera';

/** A face that never turns is tracked for 120 frames before it is submitted. */
const CHECK_TIMEOUT_MS = 180_000;

test.describe.configure({ timeout: CHECK_TIMEOUT_MS + 60_000 });

async function runLivenessCheck(page: Page): Promise<void> {
  await installFrameClock(page);
  await getButton(page, 'Liveness').click();
  await page.getByRole('heading', { name: 'Result' }).waitFor({ timeout: CHECK_TIMEOUT_MS });
}

function getVerdict(page: Page) {
  return page.getByRole('heading', { name: /% confidence$/ });
}

test('acceptance check 9: a printed photo is a Spoof with a score below 70', async ({
  launchAppWithCamera,
}) => {
  const page = await launchAppWithCamera([await createPrintFrame()]);

  await runLivenessCheck(page);

  await expect(getVerdict(page)).toContainText('Spoof');
  const scoreText = await page.getByText(/^\d+ \/ 100$/).innerText();
  expect(parseInt(scoreText, 10)).toBeLessThan(70);
});

test.describe('an enrolled person', () => {
  test.beforeEach(async ({ account, launchApp }) => {
    await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
    await launchApp();
  });

  test('who follows the turns is Live and named', async ({ page }) => {
    await installPromptedCamera(page, createHeadFrame);

    await runLivenessCheck(page);

    await expect(getVerdict(page)).toContainText('Live');
    await expect(page.getByRole('button', { name: /Ana Test/ })).toBeVisible();
  });

  test('who turns the wrong way twice is a Spoof and not named', async ({ page, account }) => {
    const oppositePoses = { center: 'center', left: 'right', right: 'left' } as const;
    await installPromptedCamera(page, pose => createHeadFrame(oppositePoses[pose]));

    await runLivenessCheck(page);

    await expect(getVerdict(page)).toContainText('Spoof');
    await expect(page.getByRole('button', { name: /Ana Test/ })).toBeHidden();
    expect(await account.listOperations()).toMatchObject([{ matchedNames: [] }]);
  });
});
