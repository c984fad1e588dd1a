import { and, count, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { faces, images } from '../database/schema.js';
import { EMBEDDING_VERSION } from '../vision/matching.js';
import type { Box, ImageSize } from '../vision/types.js';
import type { GalleryFace } from './Gallery.js';

export interface FaceRow {
  id: string;
  personId: string;
  consent: boolean;
  createdAt: Date;
  box: Box;
  imageSize: ImageSize;
}

export class FaceRepository {
  constructor(private readonly database: Database) {}

  findFace(ownerId: string, faceId: string): FaceRow | undefined {
    return this.selectFaces(ownerId, eq(faces.id, faceId)).get();
  }

  findFaceByIdempotencyKey(ownerId: string, idempotencyKey: string): FaceRow | undefined {
    return this.selectFaces(ownerId, eq(faces.idempotencyKey, idempotencyKey)).get();
  }

  listFaces(ownerId: string, personId: string): FaceRow[] {
    return this.selectFaces(ownerId, eq(faces.personId, personId)).orderBy(faces.createdAt).all();
  }

  /** Omits embeddings of other versions, because distances to them are meaningless. */
  listEmbeddings(ownerId: string): GalleryFace[] {
    return this.database
      .select({ faceId: faces.id, personId: faces.personId, embedding: faces.embedding })
      .from(faces)
      .where(and(eq(faces.ownerId, ownerId), eq(faces.embeddingVersion, EMBEDDING_VERSION)))
      .all();
  }

  /** Covers every account. Two ranges instead of `<>` let SQLite use the version index. */
  listOutdatedFaces(): { ownerId: string; faceId: string }[] {
    const version = faces.embeddingVersion;
    return this.database
      .select({ ownerId: faces.ownerId, faceId: faces.id })
      .from(faces)
      .where(or(lt(version, EMBEDDING_VERSION), gt(version, EMBEDDING_VERSION)))
      .all();
  }

  countFaces(ownerId: string): number {
    const [{ faceCount }] = this.database
      .select({ faceCount: count() })
      .from(faces)
      .where(eq(faces.ownerId, ownerId))
      .all();
    return faceCount;
  }

  /** `faceId` is the id of the face's image, which must exist. */
  insertFace(ownerId: string, face: GalleryFace, idempotencyKey?: string): void {
    this.database
      .insert(faces)
      .values({
        id: face.faceId,
        ownerId,
        personId: face.personId,
        consent: true,
        idempotencyKey,
        createdAt: new Date(),
        embeddingVersion: EMBEDDING_VERSION,
        embedding: face.embedding,
      })
      .run();
  }

  updateEmbedding(ownerId: string, faceId: string, embedding: Float32Array): void {
    this.database
      .update(faces)
      .set({ embedding, embeddingVersion: EMBEDDING_VERSION })
      .where(and(eq(faces.ownerId, ownerId), eq(faces.id, faceId)))
      .run();
  }

  private selectFaces(ownerId: string, condition: SQL) {
    return this.database
      .select({
        id: faces.id,
        personId: faces.personId,
        consent: faces.consent,
        createdAt: faces.createdAt,
        box: images.faceBox,
        imageSize: { width: images.width, height: images.height },
      })
      .from(faces)
      .innerJoin(images, eq(images.id, faces.id))
      .where(and(eq(faces.ownerId, ownerId), condition));
  }
}
