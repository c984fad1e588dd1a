import { hash, randomBytes } from 'node:crypto';
import type { SessionRepository, SessionRow } from './SessionRepository.js';

const IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;

/** `lastUsedAt` is written at most this often, so that most requests write nothing. */
const TOUCH_INTERVAL_MS = 60 * 60 * 1000;

export type Session = Pick<SessionRow, 'ownerId' | 'tokenHash'>;

const hashToken = (token: string) => hash('sha256', token);
const getIdleCutoff = () => new Date(Date.now() - IDLE_TIMEOUT_MS);

export class SessionService {
  constructor(private readonly sessionRepository: SessionRepository) {}

  /** Returns the token. Only its hash is stored. */
  createSession(ownerId: string): string {
    const token = randomBytes(32).toString('base64url');
    this.sessionRepository.insertSession(ownerId, hashToken(token));
    return token;
  }

  /** Finds the token's unexpired session and restarts its idle timeout. */
  resumeSession(token: string): Session | undefined {
    const session = this.sessionRepository.findSession(hashToken(token));
    if (!session || session.lastUsedAt <= getIdleCutoff()) return undefined;
    if (Date.now() - session.lastUsedAt.getTime() > TOUCH_INTERVAL_MS) {
      try {
        this.sessionRepository.touchSession(session.ownerId, session.tokenHash);
      } catch {
        // A full disk must not fail a request that only reads. The next request tries again.
      }
    }
    return session;
  }

  revokeSession({ ownerId, tokenHash }: Session): void {
    this.sessionRepository.deleteSession(ownerId, tokenHash);
  }

  revokeAllSessions(ownerId: string): void {
    this.sessionRepository.deleteAllSessions(ownerId);
  }

  deleteExpiredSessions(): void {
    this.sessionRepository.deleteIdleSessions(getIdleCutoff());
  }
}
