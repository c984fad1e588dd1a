import { expect, getButton, readResetCode, test } from './support';

test('a reset signs in with the new password and revokes other sessions', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(page);
  await getButton(page, 'Forgot password?').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${account.email.toUpperCase()} `);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readResetCode(account.email));
  await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
  await getButton(page, 'Set new password').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(account.client.get('/account')).rejects.toMatchObject({ status: 401 });
});
