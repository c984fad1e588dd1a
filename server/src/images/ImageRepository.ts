import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { equalsPlaceholder, isInPlaceholder } from '../database/placeholders.js';
import { faces, images, operationMatches } from '../database/schema.js';

export type ImageRow = typeof images.$inferSelect;

const isImage = (ownerId: string, imageId: string) =>
  and(eq(images.ownerId, ownerId), eq(images.id, imageId));

function prepareQueries(database: Database) {
  return {
    listOperationImages: database
      .select({ id: images.id, operationId: images.operationId })
      .from(images)
      .where(
        and(
          equalsPlaceholder(images.ownerId, 'ownerId'),
          isInPlaceholder(images.operationId, 'operationIds'),
        ),
      )
      .orderBy(images.inputIndex)
      .prepare(),
    insertImage: database
      .insert(images)
      .values({
        id: sql.placeholder('id'),
        ownerId: sql.placeholder('ownerId'),
        operationId: sql.placeholder('operationId'),
        inputIndex: sql.placeholder('inputIndex'),
        width: sql.placeholder('width'),
        height: sql.placeholder('height'),
        faceBox: sql.placeholder('faceBox'),
      })
      .prepare(),
  };
}

export class ImageRepository {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(private readonly database: Database) {
    this.queries = prepareQueries(database);
  }

  findImage(ownerId: string, imageId: string): ImageRow | undefined {
    return this.database.select().from(images).where(isImage(ownerId, imageId)).get();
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
    return this.queries.listOperationImages.all({
      ownerId,
      operationIds: JSON.stringify(operationIds),
    });
  }

  insertImage(ownerId: string, image: Omit<ImageRow, 'ownerId'>): void {
    this.queries.insertImage.run({ ownerId, ...image });
  }

  updateFaceBox(ownerId: string, imageId: string, faceBox: ImageRow['faceBox']): void {
    this.database.update(images).set({ faceBox }).where(isImage(ownerId, imageId)).run();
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
