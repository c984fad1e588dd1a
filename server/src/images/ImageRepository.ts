import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { faces, images, operationMatches } from '../database/schema.js';

export type ImageRow = typeof images.$inferSelect;

export class ImageRepository {
  constructor(private readonly database: Database) {}

  findImage(ownerId: string, imageId: string): ImageRow | undefined {
    return this.database
      .select()
      .from(images)
      .where(and(eq(images.ownerId, ownerId), eq(images.id, imageId)))
      .get();
  }

  listImageIds(ownerId: string): string[] {
    return this.database
      .select({ id: images.id })
      .from(images)
      .where(eq(images.ownerId, ownerId))
      .all()
      .map(image => image.id);
  }

  listOperationImages(ownerId: string, operationIds: string[]) {
    return this.database
      .select({ id: images.id, operationId: images.operationId })
      .from(images)
      .where(and(eq(images.ownerId, ownerId), inArray(images.operationId, operationIds)))
      .orderBy(images.inputIndex)
      .all();
  }

  insertImage(ownerId: string, image: Omit<typeof images.$inferInsert, 'ownerId'>): void {
    this.database
      .insert(images)
      .values({ ownerId, ...image })
      .run();
  }

  /** Cascades to the face that the image belongs to. */
  deleteImage(ownerId: string, imageId: string): string[] {
    return this.deleteImages(ownerId, eq(images.id, imageId));
  }

  deleteOperationImages(ownerId: string, operationId: string): string[] {
    return this.deleteImages(ownerId, eq(images.operationId, operationId));
  }

  /** Deletes the person's enrolled images and the inputs of every operation that named them. */
  deletePersonImages(ownerId: string, personId: string): string[] {
    const faceIds = this.database
      .select({ id: faces.id })
      .from(faces)
      .where(eq(faces.personId, personId));
    const operationIds = this.database
      .select({ id: operationMatches.operationId })
      .from(operationMatches)
      .where(eq(operationMatches.personId, personId));
    return [
      ...this.deleteImages(ownerId, inArray(images.id, faceIds)),
      ...this.deleteImages(ownerId, inArray(images.operationId, operationIds)),
    ];
  }

  /** Returns the ids of the deleted rows, whose files the caller must delete. */
  private deleteImages(ownerId: string, condition: SQL): string[] {
    return this.database
      .delete(images)
      .where(and(eq(images.ownerId, ownerId), condition))
      .returning({ id: images.id })
      .all()
      .map(image => image.id);
  }
}
