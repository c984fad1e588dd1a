import * as v from 'valibot';
import { personSchema, registerSchema, resetConfirmSchema } from '../../../src/utils/formSchemas';

test('a name is trimmed and composed', () => {
  expect(v.parse(personSchema, { name: ' Zoe\u0308 ' })).toEqual({ name: 'Zo\u00eb' });
});

test.each([
  ['only spaces', '  ', false],
  ['60 astral code points', '𠮷'.repeat(60), true],
  ['61 letters', 'a'.repeat(61), false],
])('the validity of a name of %s follows its code points', (_description, name, isValid) => {
  expect(v.is(personSchema, { name })).toBe(isValid);
});

test('a password over 72 bytes is refused', () => {
  expect(v.is(registerSchema, { email: 'a@example.com', password: 'é'.repeat(37) })).toBe(false);
});

test.each(["o'neil+desk@example.co.uk", 'zoë@bücher.example'])('%s is a valid email', email => {
  expect(v.is(registerSchema, { email, password: 'correct horse' })).toBe(true);
});

test('a reset code pasted with spaces and punctuation keeps its digits', () => {
  const { code } = v.parse(resetConfirmSchema, { code: ' 123 456.', password: 'correct horse' });

  expect(code).toBe('123456');
});
