import axios from 'axios';
import { createAxiosAdapter, FakeApi } from './fakeApi';
import { createFakeDevice } from './fakePlatform';

/** Creates a fake API with one empty account, and makes it the target of new axios instances. */
export function createFakes() {
  const api = new FakeApi();
  axios.defaults.adapter = createAxiosAdapter(api);
  return { api, account: api.addAccount(), device: createFakeDevice(api) };
}

export type Fakes = ReturnType<typeof createFakes>;
