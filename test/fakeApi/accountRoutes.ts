import { HttpError } from './errors';
import type { FakeApi } from './FakeApi';
import { isInInterval, normalizeText } from './queries';
import type { Route } from './types';

function findAccount(api: FakeApi, email: unknown) {
  return api.accounts.find(account => account.profile.email === normalizeText(email).toLowerCase());
}

function validatePassword(password: unknown): string {
  if (typeof password !== 'string' || password.length < 8 || Buffer.byteLength(password) > 72) {
    throw new HttpError('VALIDATION_FAILED');
  }
  return password;
}

export const accountRoutes = {
  getHealth: { endpoint: 'GET /health', isPublic: true, handleRequest: () => ({ status: 'ok' }) },

  register: {
    endpoint: 'POST /auth/register',
    status: 201,
    isPublic: true,
    handleRequest({ api, body }) {
      const password = validatePassword(body.password);
      if (findAccount(api, body.email)) {
        throw new HttpError('EMAIL_TAKEN');
      }
      return api.createSession(
        api.addAccount({ email: normalizeText(body.email).toLowerCase(), password }),
      );
    },
  },

  logIn: {
    endpoint: 'POST /auth/login',
    isPublic: true,
    handleRequest({ api, body }) {
      const account = findAccount(api, body.email);
      if (!account || account.password !== body.password) {
        throw new HttpError('INVALID_CREDENTIALS');
      }
      return api.createSession(account);
    },
  },

  logOut: {
    endpoint: 'POST /auth/logout',
    status: 204,
    handleRequest({ account, token }) {
      account.tokens.delete(token);
    },
  },

  requestPasswordReset: {
    endpoint: 'POST /auth/reset',
    status: 202,
    isPublic: true,
    handleRequest({ api, body }) {
      const account = findAccount(api, body.email);
      if (account) {
        account.resetCode = '042917';
      }
    },
  },

  confirmPasswordReset: {
    endpoint: 'POST /auth/reset/confirm',
    status: 204,
    isPublic: true,
    handleRequest({ api, body }) {
      const account = findAccount(api, body.email);
      if (!account || account.resetCode !== body.code) {
        throw new HttpError('INVALID_RESET_CODE');
      }
      account.password = validatePassword(body.password);
      account.resetCode = null;
      account.tokens.clear();
    },
  },

  getAccount: { endpoint: 'GET /account', handleRequest: ({ account }) => account.profile },

  updateAccount: {
    endpoint: 'PATCH /account',
    handleRequest: ({ account, body }) =>
      Object.assign(account.profile, { winkEnabled: body.winkEnabled }),
  },

  deleteAccount: {
    endpoint: 'DELETE /account',
    status: 204,
    handleRequest({ api, account, body }) {
      if (account.password !== body.password) {
        throw new HttpError('INVALID_CREDENTIALS', {}, 403);
      }
      api.accounts = api.accounts.filter(other => other !== account);
    },
  },

  getStats: {
    endpoint: 'GET /stats',
    handleRequest: ({ account, query }) => ({
      personCount: account.people.length,
      faceCount: account.faces.length,
      operationCount: account.operations.filter(operation => isInInterval(operation, query)).length,
    }),
  },
} satisfies Record<string, Route>;
