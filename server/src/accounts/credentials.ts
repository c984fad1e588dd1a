import { truncates } from 'bcryptjs';
import { ApiError } from '../http/ApiError.js';
import type { WorkerPool } from '../workers/WorkerPool.js';

// Excludes the characters that would turn one address into a list or a header in a mail message.
const EMAIL_PATTERN = /^[^\s\p{C}@,;:<>()[\]\\"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Also removes the invisible format characters that a pasted address can carry. */
export function normalizeEmail(email: string): string {
  return email
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .normalize('NFC');
}

export function validateEmail(email: string): void {
  if (!EMAIL_PATTERN.test(email)) {
    throw new ApiError('VALIDATION_FAILED', 'email is not a valid address');
  }
}

export function validateNewPassword(password: string): void {
  if (exceedsBcryptLimit(password)) {
    throw new ApiError('VALIDATION_FAILED', 'password must be at most 72 bytes of UTF-8');
  }
}

/** Keyboards differ in whether they compose accents, so passwords are hashed in NFC. */
export function hashPassword(workers: WorkerPool, password: string): Promise<string> {
  return workers.runTask('hashSecret', password.normalize('NFC'));
}

export async function verifyPassword(
  workers: WorkerPool,
  password: string,
  passwordHash: string,
): Promise<boolean> {
  const isEqual = await workers.runTask('verifySecret', password.normalize('NFC'), passwordHash);
  return isEqual && !exceedsBcryptLimit(password);
}

/** bcrypt ignores every byte after the 72nd. */
function exceedsBcryptLimit(password: string): boolean {
  return truncates(password.normalize('NFC'));
}
