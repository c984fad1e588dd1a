export { createAxiosAdapter } from './axiosAdapter';
export type { FakeAccount } from './FakeAccount';
export { FakeApi } from './FakeApi';
