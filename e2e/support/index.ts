export { expect } from '@playwright/test';
export * from '../../server/test/fixtures/photos';
export * from './actions';
export { repeatFrame } from './camera';
export { setOnline } from './connectivity';
export { test } from './fixtures';
export { readResetCode } from './mail';
export { createCredentials, TestAccount } from './TestAccount';
