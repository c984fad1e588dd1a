import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NO_BACKGROUND_NETWORKING_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function getChromiumLaunchOptions(extraFlags: string[] = []): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      '"chromium" is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', ...NO_BACKGROUND_NETWORKING_FLAGS, ...extraFlags],
  };
}
