import { ApiError, requireRecord } from '../http/ApiError.js';
import {
  createKeyReuseError,
  InFlightRequests,
  type CreationContext,
} from '../http/idempotency.js';
import type { Schemas } from '../http/types.js';
import type { ImageService } from '../images/ImageService.js';
import { calculateMatchConfidence } from '../vision/matching.js';
import type { WorkerPool } from '../workers/WorkerPool.js';
import { findEnrollmentWarning } from './enrollmentWarning.js';
import type { FaceRepository } from './FaceRepository.js';
import type { GalleryComparison } from './Gallery.js';
import type { GalleryCache } from './GalleryCache.js';
import type { PersonRepository } from './PersonRepository.js';
import { toFaceResponse } from './personResponse.js';

const MAX_FACES_PER_PERSON = 10;

interface Enrollment {
  personId: string;
  imageBytes: Uint8Array;
  consent?: boolean;
  overrideWarnings?: boolean;
}

export class EnrollmentService {
  private readonly inFlightRequests = new InFlightRequests<string>();

  constructor(
    private readonly personRepository: PersonRepository,
    private readonly faceRepository: FaceRepository,
    private readonly images: ImageService,
    private readonly galleries: GalleryCache,
    private readonly workers: WorkerPool,
  ) {}

  async enrollFace(
    context: CreationContext,
    enrollment: Enrollment,
  ): Promise<Schemas['FaceImage']> {
    const { ownerId, idempotencyKey } = context;
    const existingFace = idempotencyKey
      ? this.faceRepository.findFaceByIdempotencyKey(ownerId, idempotencyKey)
      : undefined;
    const faceId =
      existingFace?.id ??
      (await this.inFlightRequests.runOnce(context, () => this.createFace(context, enrollment)));

    const face = requireRecord(this.faceRepository.findFace(ownerId, faceId), 'Face');
    if (face.personId !== enrollment.personId) throw createKeyReuseError();
    return toFaceResponse(face);
  }

  private async createFace(
    { ownerId, idempotencyKey }: CreationContext,
    { personId, imageBytes, consent, overrideWarnings }: Enrollment,
  ): Promise<string> {
    this.assertBelowFaceLimit(ownerId, personId);
    if (!consent) throw new ApiError('CONSENT_REQUIRED', "The person's consent is required");

    const { image, box, embedding } = await this.workers.runTask(
      'extractEnrollmentFace',
      imageBytes,
    );

    const [comparison] = await this.galleries.compareFaces(ownerId, [{ embedding }]);

    const face = await this.images.storeImages(ownerId, [{ image, faceBox: box }], ([faceId]) => {
      // Other requests can add faces or delete the person while the worker runs.
      this.assertBelowFaceLimit(ownerId, personId);
      if (!overrideWarnings) this.assertNoWarning(ownerId, personId, comparison);

      const newFace = { faceId, personId, embedding };
      this.faceRepository.insertFace(ownerId, newFace, idempotencyKey);
      this.personRepository.updatePerson(ownerId, personId);
      return newFace;
    });
    this.galleries.updateGallery(ownerId, gallery => gallery.addFace(face));
    return face.faceId;
  }

  private assertBelowFaceLimit(ownerId: string, personId: string): void {
    const person = requireRecord(this.personRepository.findPerson(ownerId, personId), 'Person');
    if (person.faceCount >= MAX_FACES_PER_PERSON) {
      throw new ApiError('FACE_LIMIT_EXCEEDED', `Limit ${MAX_FACES_PER_PERSON} images per person`);
    }
  }

  private assertNoWarning(
    ownerId: string,
    targetPersonId: string,
    comparison: GalleryComparison,
  ): void {
    const warning = findEnrollmentWarning(comparison, targetPersonId);
    if (!warning) return;

    const { personId, faceId, distance } = warning.conflictingFace;
    const { name } = requireRecord(this.personRepository.findPerson(ownerId, personId), 'Person');
    const confidence = calculateMatchConfidence(distance);
    throw new ApiError(warning.errorCode, warning.message, {
      person: { id: personId, name, imageRef: faceId, distance, confidence },
    });
  }
}
