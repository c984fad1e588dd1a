import { randomInt } from 'node:crypto';
import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Database } from '../database/connection.js';
import { ApiError } from '../http/ApiError.js';
import type { Schemas } from '../http/types.js';
import type { WorkerPool } from '../workers/WorkerPool.js';
import type { AccountRepository } from './AccountRepository.js';
import type { AttemptLimiter } from './AttemptLimiter.js';
import { hashPassword, normalizeEmail, validateNewPassword } from './credentials.js';
import type { Mailer } from './mailer.js';
import type { ResetCodeRepository } from './ResetCodeRepository.js';
import type { SessionService } from './SessionService.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS_PER_CODE = 5;

/** The loggable fields of an SMTP error. Its message can quote the recipient's address. */
const smtpErrorSchema = v.fallback(
  v.object({ code: v.optional(v.string()), responseCode: v.optional(v.number()) }),
  {},
);

const createInvalidCodeError = () =>
  new ApiError('INVALID_RESET_CODE', 'The reset code is wrong, used or expired');

export class PasswordResetService {
  constructor(
    private readonly database: Database,
    private readonly accountRepository: AccountRepository,
    private readonly resetCodeRepository: ResetCodeRepository,
    private readonly sessions: SessionService,
    private readonly attemptLimiter: AttemptLimiter,
    private readonly workers: WorkerPool,
    private readonly mailer: Mailer,
    private readonly logger: Logger,
  ) {}

  /** Hashes a code for every email and does not await delivery, to hide which accounts exist. */
  requestReset(rawEmail: string, ipAddress: string): Promise<void> {
    const email = normalizeEmail(rawEmail);
    return this.attemptLimiter.runAttempt('requestReset', { email, ipAddress }, async () => {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const codeHash = await this.workers.runTask('hashSecret', code);
      const account = this.accountRepository.findAccountByEmail(email);
      if (!account) return;

      this.resetCodeRepository.replaceCode(account.id, {
        codeHash,
        remainingAttemptCount: MAX_ATTEMPTS_PER_CODE,
        expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
      });
      void this.sendCode(email, code);
    });
  }

  async confirmReset(reset: Schemas['PasswordReset'], ipAddress: string): Promise<void> {
    const email = normalizeEmail(reset.email);
    const code = reset.code.replace(/\s/g, '');
    validateNewPassword(reset.password);

    await this.attemptLimiter.runAttempt('confirmReset', { email, ipAddress }, async () => {
      const account = this.accountRepository.findAccountByEmail(email);
      const codeHash = account && this.resetCodeRepository.consumeAttempt(account.id);
      if (!codeHash || !(await this.verifyCode(account.id, code, codeHash))) {
        throw createInvalidCodeError();
      }

      const passwordHash = await hashPassword(this.workers, reset.password);
      this.database.transaction(() => {
        if (!this.resetCodeRepository.deleteCode(account.id, codeHash)) {
          throw createInvalidCodeError();
        }
        this.accountRepository.updateAccount(account.id, { passwordHash });
        this.sessions.revokeAllSessions(account.id);
      });
    });
    // The failed logins that led to the reset must not lock out the new password.
    await this.attemptLimiter.deleteAccountCounters(email);
  }

  deleteExpiredCodes(): void {
    this.resetCodeRepository.deleteExpiredCodes();
  }

  /** An attempt that no worker could check does not count. */
  private async verifyCode(ownerId: string, code: string, codeHash: string): Promise<boolean> {
    try {
      return await this.workers.runTask('verifySecret', code, codeHash);
    } catch (error) {
      this.resetCodeRepository.refundAttempt(ownerId, codeHash);
      throw error;
    }
  }

  private async sendCode(email: string, code: string): Promise<void> {
    try {
      await this.mailer.sendMail({
        to: email,
        subject: 'Your Likeness reset code',
        text: [
          `Your Likeness reset code is ${code}.`,
          `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
          'If you did not ask for it, ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      this.logger.error(v.parse(smtpErrorSchema, error), 'reset code delivery failed');
    }
  }
}
