import type { Logger } from 'pino';
import { ApiError } from '../http/ApiError.js';
import type { ImageService } from '../images/ImageService.js';
import type { WorkerPool } from '../workers/WorkerPool.js';
import type { FaceRepository } from './FaceRepository.js';

/** Recomputes stored embeddings after EMBEDDING_VERSION changes. Runs before any gallery loads. */
export class EmbeddingMigrator {
  constructor(
    private readonly faceRepository: FaceRepository,
    private readonly images: ImageService,
    private readonly workers: WorkerPool,
    private readonly logger: Logger,
  ) {}

  /** Commits each face separately, so an interrupted run resumes at the next start. */
  async migrateOutdatedFaces(): Promise<void> {
    const outdatedFaces = this.faceRepository.listOutdatedFaces();
    if (outdatedFaces.length === 0) return;
    this.logger.info({ faceCount: outdatedFaces.length }, 're-embedding faces');

    // One loop per worker, all drawing from one iterator.
    const faceIterator = outdatedFaces.values();
    await Promise.all(
      Array.from({ length: this.workers.workerCount }, async () => {
        for (const { ownerId, faceId } of faceIterator) await this.migrateFace(ownerId, faceId);
      }),
    );
  }

  private async migrateFace(ownerId: string, faceId: string): Promise<void> {
    try {
      const jpeg = await this.images.readImage(ownerId, faceId);
      const { embedding } = await this.workers.runTask('extractEnrollmentFace', jpeg);
      this.faceRepository.updateEmbedding(ownerId, faceId, embedding);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.logger.warn(
        { faceId, errorCode: error.errorCode },
        'face cannot be re-embedded and is excluded from matching',
      );
    }
  }
}
