import { ApiError, requireRecord } from '../http/ApiError.js';
import type { CreationContext } from '../http/idempotency.js';
import type { Schemas } from '../http/types.js';
import type { FaceRepository } from '../people/FaceRepository.js';
import type { GalleryCache } from '../people/GalleryCache.js';
import type { PersonRepository } from '../people/PersonRepository.js';
import { MAX_FACE_COUNT } from '../vision/selection.js';
import type { HeadTurnChallenge } from '../vision/types.js';
import type { WorkerPool } from '../workers/WorkerPool.js';
import type { OperationRunner } from './OperationRunner.js';
import {
  decideAnalysis,
  decideLiveness,
  decidePersonVerification,
  decidePhotoVerification,
  decideRecognition,
  decideWink,
} from './outcomes.js';

type Operation = Schemas['Operation'];

/** Connects each check's worker task to the rule that decides its outcome. */
export class CheckService {
  constructor(
    private readonly runner: OperationRunner,
    private readonly personRepository: PersonRepository,
    private readonly faceRepository: FaceRepository,
    private readonly galleries: GalleryCache,
    private readonly workers: WorkerPool,
  ) {}

  detectFaces(image: Uint8Array): Promise<Schemas['Detection']> {
    return this.workers.runTask('inspectFaces', image);
  }

  trackFace(frame: Uint8Array): Promise<Schemas['TrackedFrame']> {
    return this.workers.runTask('trackFace', frame);
  }

  verifyPhotos(context: CreationContext, images: [Uint8Array, Uint8Array]): Promise<Operation> {
    return this.runner.runOperation(context, 'verify', async () => {
      const tasks = images.map((image, imageIndex) => this.embedLargestFace(image, imageIndex));
      // Waiting for both makes the refusal deterministic: the first image's error comes first.
      await Promise.allSettled(tasks);
      const [first, second] = await Promise.all(tasks);
      return {
        inputs: [first, second],
        decideOutcome: () => decidePhotoVerification(first, second),
      };
    });
  }

  verifyPerson(context: CreationContext, image: Uint8Array, personId: string): Promise<Operation> {
    const { ownerId } = context;
    requireRecord(this.personRepository.findPerson(ownerId, personId), 'Person');
    return this.runner.runOperation(context, 'verify', async () => {
      const input = await this.embedLargestFace(image, 0);
      const [comparison] = await this.galleries.compareFaces(ownerId, input.faces);
      const decideOutcome = () => {
        const nearest = comparison.findNearestFace(id => id === personId);
        const face = nearest && this.faceRepository.findFace(ownerId, nearest.faceId);
        if (!face)
          throw new ApiError('NO_FACE', 'The person has no enrolled face', { imageIndex: 1 });
        return decidePersonVerification(input, face, nearest.distance);
      };
      return { inputs: [input], decideOutcome };
    });
  }

  recognizeFaces(context: CreationContext, image: Uint8Array): Promise<Operation> {
    return this.runner.runOperation(context, 'recognize', async () => {
      const input = await this.workers.runTask('embedFaces', image, MAX_FACE_COUNT);
      const comparisons = await this.galleries.compareFaces(context.ownerId, input.faces);
      return { inputs: [input], decideOutcome: () => decideRecognition(input, comparisons) };
    });
  }

  analyzeFaces(context: CreationContext, image: Uint8Array): Promise<Operation> {
    return this.runner.runOperation(context, 'analyze', async () => {
      const input = await this.workers.runTask('analyzeFaces', image);
      return { inputs: [input], decideOutcome: () => decideAnalysis(input) };
    });
  }

  checkLiveness(
    context: CreationContext,
    image: Uint8Array,
    challenge?: HeadTurnChallenge,
  ): Promise<Operation> {
    return this.runner.runOperation(context, 'liveness', async () => {
      const input = await this.workers.runTask('assessLiveness', image, challenge);
      const [comparison] = await this.galleries.compareFaces(context.ownerId, input.faces);
      return { inputs: [input], decideOutcome: () => decideLiveness(input, comparison) };
    });
  }

  confirmWink(context: CreationContext, image: Uint8Array): Promise<Operation> {
    return this.runner.runOperation(context, 'wink', async () => {
      const input = await this.workers.runTask('measureWink', image);
      return { inputs: [input], decideOutcome: () => decideWink(input) };
    });
  }

  private async embedLargestFace(image: Uint8Array, imageIndex: number) {
    try {
      return await this.workers.runTask('embedFaces', image, 1);
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.status < 500;
      throw isRefusal ? error.withDetails({ imageIndex }) : error;
    }
  }
}
