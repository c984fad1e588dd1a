import { ApiError, requireRecord } from '../http/ApiError.js';
import {
  createKeyReuseError,
  InFlightRequests,
  type CreationContext,
} from '../http/idempotency.js';
import type { Schemas } from '../http/types.js';
import type { ImageRepository } from '../images/ImageRepository.js';
import type { ImageService } from '../images/ImageService.js';
import type { HistoryService } from './HistoryService.js';
import type { OperationRepository, OperationRow } from './OperationRepository.js';
import type { ProcessedCheck } from './types.js';

/** Logs a check as an operation, from pending to done or failed, once for each idempotency key. */
export class OperationRunner {
  private readonly inFlightRequests = new InFlightRequests<string>();
  private readonly runningOperationIds = new Set<string>();

  constructor(
    private readonly operationRepository: OperationRepository,
    private readonly imageRepository: ImageRepository,
    private readonly history: HistoryService,
    private readonly images: ImageService,
  ) {}

  /** A retry replays a done operation, awaits a running one and reruns a failed one in its row. */
  async runOperation(
    context: CreationContext,
    type: Schemas['OperationType'],
    processCheck: () => Promise<ProcessedCheck>,
  ): Promise<Schemas['Operation']> {
    const { ownerId, idempotencyKey } = context;
    const operationId = await this.inFlightRequests.runOnce(context, async () => {
      const previous = idempotencyKey
        ? this.operationRepository.findOperationByIdempotencyKey(ownerId, idempotencyKey)
        : undefined;
      if (previous?.status === 'done') return previous.id;

      const operation = this.operationRepository.startOperation(ownerId, type, idempotencyKey);
      await this.executeOperation(operation, processCheck);
      return operation.id;
    });

    const response = this.history.getOperation(ownerId, operationId);
    if (response.type !== type) throw createKeyReuseError();
    return response;
  }

  /** Fails the operations that a crash, or a write error such as a full disk, left pending. */
  failInterruptedOperations(): void {
    for (const { ownerId, id } of this.operationRepository.listPendingOperations()) {
      if (!this.runningOperationIds.has(id)) {
        this.operationRepository.failOperation(ownerId, id, 'INTERNAL_ERROR');
      }
    }
  }

  private async executeOperation(
    operation: OperationRow,
    processCheck: () => Promise<ProcessedCheck>,
  ): Promise<void> {
    const { ownerId, id: operationId } = operation;
    this.runningOperationIds.add(operationId);
    try {
      const { inputs, decideOutcome } = await processCheck();
      // The operation or its account can be deleted while the workers run.
      requireRecord(this.operationRepository.findOperation(ownerId, operationId), 'Operation');
      const newImages = inputs.map(({ image, faces }) => ({
        image,
        faceBox: faces[0].box,
        operationId,
      }));
      await this.images.storeImages(ownerId, newImages, ([firstImageId]) => {
        const { thumbnailBox, ...outcome } = decideOutcome();
        this.operationRepository.completeOperation(ownerId, operation, outcome);
        if (thumbnailBox) this.imageRepository.updateFaceBox(ownerId, firstImageId, thumbnailBox);
      });
    } catch (cause) {
      const error = ApiError.from(cause);
      this.operationRepository.failOperation(
        ownerId,
        operationId,
        error.errorCode,
        error.details.imageIndex,
      );
      throw error.withDetails({ operationId });
    } finally {
      this.runningOperationIds.delete(operationId);
    }
  }
}
