import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { SERVER_LOG_PATH } from './environment';

async function findResetCode(email: string): Promise<string | undefined> {
  const log = await readFile(SERVER_LOG_PATH, 'utf8');
  const lastMail = log.split(email).slice(1).at(-1);
  return lastMail?.match(/\b\d{6}\b/)?.[0];
}

/** Waits for the development mailer to print a mail to `email`, and returns the last one's code. */
export async function readResetCode(email: string): Promise<string> {
  await expect.poll(() => findResetCode(email), `a reset code is sent to ${email}`).toBeDefined();
  return (await findResetCode(email))!;
}
