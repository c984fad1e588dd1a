import { expect } from 'vitest';

export function expectError(response, status: number, errorCode: string, details = {}): void {
  expect(response).toMatchObject({ status, body: { errorCode, ...details } });
}
