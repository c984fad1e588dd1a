import { createFakes, type Fakes } from '../../createFakes';
import { buildRecognizeOperation } from '../../factories';
import { advanceTime, renderApp } from '../../renderApp';
import { fillField, findButton, pressButtons } from '../../screenActions';

async function renderAppWithCachedData() {
  const fakes = createFakes();
  fakes.account.addPerson({ name: 'Ana Test', faceCount: 1 });
  fakes.account.addOperation(buildRecognizeOperation());
  const app = await renderApp({ fakes });
  await advanceTime(1000);
  expect(app.device.storedFiles.size).toBeGreaterThan(0);
  return app;
}

async function deleteAccount({ account }: Fakes) {
  await pressButtons('Settings', /^Delete account/);
  await fillField('Password', account.password);
  await pressButtons('Delete');
}

const sessionEndings = {
  'sign-out': () => pressButtons('Settings', 'Sign out'),
  'a 401': async ({ account }) => {
    account.tokens.clear();
    await pressButtons('People');
  },
  'account deletion': deleteAccount,
  'account deletion that times out': (fakes: Fakes) => {
    fakes.api.timeOutNext('deleteAccount');
    return deleteAccount(fakes);
  },
};

test.each(Object.entries(sessionEndings))(
  '%s returns to Sign-in with no account data on the phone',
  async (_name, endSession) => {
    const app = await renderAppWithCachedData();
    await endSession(app);
    await advanceTime(1000);

    expect(await findButton('Sign in')).toBeOnTheScreen();
    expect([...app.device.storage.values()].join()).not.toMatch(/token|Ana Test|example\.com/);
    expect([...app.device.storedFiles.keys()]).toEqual([]);
  },
);

test('an account deletion that fails before its commit keeps the session', async () => {
  const { fakes, api } = await renderApp();
  api.failNext('deleteAccount');
  await deleteAccount(fakes);
  await pressButtons('Cancel');

  expect(await findButton('Sign out')).toBeOnTheScreen();
});

test('sign-out revokes the token on the server', async () => {
  const { account } = await renderApp();
  await pressButtons('Settings', 'Sign out');

  expect(account.tokens.size).toBe(0);
});

test('sign-out works offline', async () => {
  const { device } = await renderApp();
  device.setOnline(false);
  await pressButtons('Settings', 'Sign out');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('a response that arrives after sign-out is not stored', async () => {
  const fakes = createFakes();
  fakes.account.addPerson({ name: 'Ana Test' });
  const releaseResponse = fakes.api.deferNext('listPeople');
  await renderApp({ fakes });
  await pressButtons('Settings', 'Sign out');
  releaseResponse();
  await advanceTime(1000);

  expect([...fakes.device.storage.values()].join()).not.toContain('Ana Test');
});

test('start-up completes a sign-out that stored only the session', async () => {
  const { fakes, device } = await renderAppWithCachedData();
  device.storage.delete('persist:session');
  await renderApp({ fakes });
  await advanceTime(1000);

  expect(JSON.stringify([...device.storage, ...device.storedFiles])).not.toMatch(/Ana Test|\.jpg/);
});

test('start-up deletes temporary files left by an earlier run', async () => {
  const fakes = createFakes();
  fakes.device.temporaryFiles.add('file:///temporary/leftover.jpg');
  await renderApp({ fakes });

  expect(fakes.device.temporaryFiles.size).toBe(0);
});
