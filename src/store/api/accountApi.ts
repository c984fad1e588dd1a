import { isRetryableError } from '../../services/api/apiError';
import type { Account, Schemas } from '../../types/api';
import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    registerAccount: build.mutation<Schemas['Session'], Schemas['Credentials']>({
      query: data => ({ method: 'POST', url: '/auth/register', data }),
    }),
    logIn: build.mutation<Schemas['Session'], Schemas['Credentials']>({
      query: data => ({ method: 'POST', url: '/auth/login', data }),
    }),
    requestPasswordReset: build.mutation<unknown, { email: string }>({
      query: data => ({ method: 'POST', url: '/auth/reset', data }),
    }),
    confirmPasswordReset: build.mutation<unknown, Schemas['PasswordReset']>({
      query: data => ({ method: 'POST', url: '/auth/reset/confirm', data }),
    }),
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/account' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, Pick<Account, 'winkEnabled'>>({
      query: data => ({ method: 'PATCH', url: '/account', data }),
    }),
    deleteAccount: build.mutation<unknown, { password: string }>({
      query: data => ({ method: 'DELETE', url: '/account', data }),
      // If the server committed before the failure, the refetch gets a 401 and ends the session.
      invalidatesTags: (_result, error) => (isRetryableError(error) ? ['Account'] : []),
    }),
  }),
});

export const {
  useRegisterAccountMutation,
  useLogInMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
} = accountApi;
