import { expect, getButton, test } from './support';

test('a sheet follows a drag of its title, and closes on release', async ({ page, launchApp }) => {
  await launchApp();
  await getButton(page, 'Recognize').click();
  await getButton(page, 'Add photo').click();
  const title = page.getByRole('heading', { name: 'Add a photo' });
  await title.hover();
  const { x, y, width } = (await title.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 180, { steps: 12 });
  await expect.poll(async () => (await title.boundingBox())!.y).toBeGreaterThan(y + 100);
  await page.mouse.up();

  await expect(title).toBeHidden();
});
