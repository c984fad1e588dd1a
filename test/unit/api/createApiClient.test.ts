import { createApiClient } from '../../../src/services/api/createApiClient';
import { createFakes } from '../../createFakes';

test('a late 401 for an earlier token does not end the current session', async () => {
  const { api } = createFakes();
  const getToken = jest.fn().mockReturnValueOnce('earlier').mockReturnValue('current');
  const onUnauthorized = jest.fn();
  const client = createApiClient({ baseUrl: api.baseUrl, getToken, onUnauthorized });

  await expect(client.get('/account')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
