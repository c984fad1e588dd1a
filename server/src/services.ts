import type { Logger } from 'pino';
import { AccountRepository } from './accounts/AccountRepository.js';
import { AccountService } from './accounts/AccountService.js';
import { AttemptLimiter } from './accounts/AttemptLimiter.js';
import type { Mailer } from './accounts/mailer.js';
import { PasswordResetService } from './accounts/PasswordResetService.js';
import { ResetCodeRepository } from './accounts/ResetCodeRepository.js';
import { SessionRepository } from './accounts/SessionRepository.js';
import { SessionService } from './accounts/SessionService.js';
import type { Database } from './database/connection.js';
import type { ImageFileStore } from './images/ImageFileStore.js';
import { ImageRepository } from './images/ImageRepository.js';
import { ImageService } from './images/ImageService.js';
import { CheckService } from './operations/CheckService.js';
import { HistoryRepository } from './operations/HistoryRepository.js';
import { HistoryService } from './operations/HistoryService.js';
import { OperationRepository } from './operations/OperationRepository.js';
import { OperationRunner } from './operations/OperationRunner.js';
import { EmbeddingMigrator } from './people/EmbeddingMigrator.js';
import { EnrollmentService } from './people/EnrollmentService.js';
import { FaceRepository } from './people/FaceRepository.js';
import { GalleryCache } from './people/GalleryCache.js';
import { PersonRepository } from './people/PersonRepository.js';
import { PersonService } from './people/PersonService.js';
import type { WorkerPool } from './workers/WorkerPool.js';

interface Infrastructure {
  database: Database;
  imageFiles: ImageFileStore;
  workers: WorkerPool;
  mailer: Mailer;
  logger: Logger;
}

export type Services = ReturnType<typeof createServices>;

export function createServices({ database, imageFiles, workers, mailer, logger }: Infrastructure) {
  const accountRepository = new AccountRepository(database);
  const personRepository = new PersonRepository(database);
  const faceRepository = new FaceRepository(database);
  const imageRepository = new ImageRepository(database);
  const operationRepository = new OperationRepository(database);

  const sessions = new SessionService(new SessionRepository(database));
  const attemptLimiter = new AttemptLimiter(database);
  const galleries = new GalleryCache(faceRepository);
  const images = new ImageService(database, imageRepository, imageFiles);
  const history = new HistoryService(
    operationRepository,
    new HistoryRepository(database),
    personRepository,
    faceRepository,
    imageRepository,
    images,
  );
  const operationRunner = new OperationRunner(
    operationRepository,
    imageRepository,
    history,
    images,
  );

  return {
    sessions,
    attemptLimiter,
    galleries,
    images,
    history,
    operationRunner,
    accounts: new AccountService(
      database,
      accountRepository,
      sessions,
      attemptLimiter,
      workers,
      galleries,
      imageFiles,
    ),
    passwordResets: new PasswordResetService(
      database,
      accountRepository,
      new ResetCodeRepository(database),
      sessions,
      attemptLimiter,
      workers,
      mailer,
      logger,
    ),
    people: new PersonService(personRepository, faceRepository, imageRepository, images, galleries),
    enrollment: new EnrollmentService(personRepository, faceRepository, images, galleries, workers),
    embeddingMigrator: new EmbeddingMigrator(faceRepository, images, workers, logger),
    checks: new CheckService(operationRunner, personRepository, faceRepository, galleries, workers),
  };
}
