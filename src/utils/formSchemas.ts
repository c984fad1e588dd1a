import * as v from 'valibot';
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../config/limits';

const countCodePoints = (text: string) => Array.from(text).length;

const email = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your email'),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com'),
);

const currentPassword = v.pipe(v.string(), v.nonEmpty('Enter your password'));

const newPassword = v.pipe(
  v.string(),
  v.check(
    password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  v.maxBytes(MAX_PASSWORD_BYTES, 'Use a shorter password'),
);

const resetCode = v.pipe(
  v.string(),
  v.transform(code => code.replace(/\D/g, '')),
  v.length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH}-digit code`),
);

const personName = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  v.nonEmpty('Enter a name'),
  v.check(
    name => countCodePoints(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters`,
  ),
);

export const signInSchema = v.object({ email, password: currentPassword });
export const registerSchema = v.object({ email, password: newPassword });
export const resetRequestSchema = v.object({ email });
export const resetConfirmSchema = v.object({ code: resetCode, password: newPassword });
export const deleteAccountSchema = v.object({ password: currentPassword });
export const personSchema = v.object({ name: personName });
