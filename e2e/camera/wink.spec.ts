import { createEyeFrame } from '../../server/test/fixtures/wink';
import { expect, getButton, repeatFrame, test } from '../support';
import { installFrameClock } from './frameClock';

test('acceptance check 10: a left wink is captured, confirmed and shown as left', async ({
  account,
  launchAppWithCamera,
}) => {
  const page = await launchAppWithCamera([
    ...repeatFrame(await createEyeFrame([]), 1),
    ...repeatFrame(await createEyeFrame(['left', 'right']), 1),
    ...repeatFrame(await createEyeFrame(['left']), 4),
  ]);
  await installFrameClock(page);

  await getButton(page, 'Wink').click();

  await expect(page.getByRole('heading', { name: /^Left wink, \d+% confidence$/ })).toBeVisible();
  expect(await account.listOperations()).toMatchObject([
    { type: 'wink', resultJson: { eye: 'left', confirmed: true } },
  ]);
});
