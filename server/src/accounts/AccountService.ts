import type { Database } from '../database/connection.js';
import { requestVacuum, truncateWal } from '../database/erasure.js';
import { ApiError, requireRecord } from '../http/ApiError.js';
import type { Schemas } from '../http/types.js';
import type { ImageFileStore } from '../images/ImageFileStore.js';
import type { GalleryCache } from '../people/GalleryCache.js';
import type { WorkerPool } from '../workers/WorkerPool.js';
import type { AccountRepository, AccountRow } from './AccountRepository.js';
import { toAccountResponse } from './accountResponse.js';
import type { AttemptLimiter } from './AttemptLimiter.js';
import {
  hashPassword,
  normalizeEmail,
  validateEmail,
  validateNewPassword,
  verifyPassword,
} from './credentials.js';
import type { SessionService } from './SessionService.js';

export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly accountRepository: AccountRepository,
    private readonly sessions: SessionService,
    private readonly attemptLimiter: AttemptLimiter,
    private readonly workers: WorkerPool,
    private readonly galleries: GalleryCache,
    private readonly imageFiles: ImageFileStore,
  ) {}

  async registerAccount(
    credentials: Schemas['Credentials'],
    ipAddress: string,
  ): Promise<Schemas['Session']> {
    const email = normalizeEmail(credentials.email);
    validateEmail(email);
    validateNewPassword(credentials.password);

    return this.attemptLimiter.runAttempt('register', { email, ipAddress }, async () => {
      const passwordHash = await hashPassword(this.workers, credentials.password);
      const account = this.accountRepository.insertAccount(email, passwordHash);
      if (!account) throw new ApiError('EMAIL_TAKEN', 'An account with this email already exists');
      return this.startSession(account);
    });
  }

  logIn(credentials: Schemas['Credentials'], ipAddress: string): Promise<Schemas['Session']> {
    const email = normalizeEmail(credentials.email);
    return this.attemptLimiter.runAttempt('logIn', { email, ipAddress }, async () => {
      const account = await this.verifyCredentials(email, credentials.password);
      if (!account) throw new ApiError('INVALID_CREDENTIALS', 'Wrong email or password');
      return this.startSession(account);
    });
  }

  getAccount(ownerId: string): Schemas['Account'] {
    return toAccountResponse(requireRecord(this.accountRepository.findAccount(ownerId), 'Account'));
  }

  setWinkEnabled(ownerId: string, winkEnabled: boolean): Schemas['Account'] {
    this.accountRepository.updateAccount(ownerId, { winkEnabled });
    return this.getAccount(ownerId);
  }

  async deleteAccount(ownerId: string, password: string, ipAddress: string): Promise<void> {
    const { email } = this.getAccount(ownerId);
    await this.attemptLimiter.runAttempt('deleteAccount', { email, ipAddress }, async () => {
      if (!(await this.verifyCredentials(email, password))) {
        // The app signs out on 401, and this session is still valid.
        throw new ApiError('INVALID_CREDENTIALS', 'Wrong password', { status: 403 });
      }
    });

    await this.attemptLimiter.deleteAccountCounters(email);
    this.galleries.evictGallery(ownerId);
    this.database.transaction(() => {
      this.accountRepository.deleteAccount(ownerId);
      requestVacuum(this.database);
    });
    await this.imageFiles.deleteOwnerDirectory(ownerId);
    truncateWal(this.database);
  }

  private startSession(account: AccountRow): Schemas['Session'] {
    return { token: this.sessions.createSession(account.id), account: toAccountResponse(account) };
  }

  private async verifyCredentials(
    email: string,
    password: string,
  ): Promise<AccountRow | undefined> {
    const account = this.accountRepository.findAccountByEmail(email);
    if (!account) {
      // Takes as long as a comparison, so that the response time does not reveal unknown emails.
      await hashPassword(this.workers, password);
      return undefined;
    }
    if (!(await verifyPassword(this.workers, password, account.passwordHash))) return undefined;

    // A reset or a deletion can complete while the worker compares the old password.
    const currentAccount = this.accountRepository.findAccount(account.id);
    return currentAccount?.passwordHash === account.passwordHash ? currentAccount : undefined;
  }
}
