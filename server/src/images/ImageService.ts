import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.js';
import { requestVacuum, truncateWal } from '../database/erasure.js';
import { requireRecord } from '../http/ApiError.js';
import type { Box, StorableImage } from '../vision/types.js';
import type { ImageFileStore } from './ImageFileStore.js';
import type { ImageRepository } from './ImageRepository.js';
import { createThumbnail } from './thumbnail.js';

export interface NewImage {
  image: StorableImage;
  /** The face that the thumbnail shows. */
  faceBox: Box;
  operationId?: string;
}

/**
 * Keeps image files and rows consistent. A file is written before its row and deleted after it, so
 * a crash can leave only an orphan file, which the next start deletes.
 */
export class ImageService {
  constructor(
    private readonly database: Database,
    private readonly imageRepository: ImageRepository,
    private readonly imageFiles: ImageFileStore,
  ) {}

  async readImage(ownerId: string, imageId: string, size?: 'full' | 'thumbnail'): Promise<Buffer> {
    const image = requireRecord(this.imageRepository.findImage(ownerId, imageId), 'Image');
    const jpeg = requireRecord(await this.imageFiles.readImage(ownerId, image.id), 'Image');
    return size === 'thumbnail' ? createThumbnail(jpeg, image, image.faceBox) : jpeg;
  }

  /** Stores the images and runs `insertRows` in one transaction. A failure stores nothing. */
  async storeImages<Result>(
    ownerId: string,
    newImages: NewImage[],
    insertRows: (imageIds: string[]) => Result,
  ): Promise<Result> {
    const imageIds = newImages.map(() => randomUUID());
    const writes = newImages.map(({ image }, index) =>
      this.imageFiles.writeImage(ownerId, imageIds[index], image.jpeg),
    );
    try {
      await Promise.all(writes);
      return this.database.transaction(() => {
        for (const [index, { image, faceBox, operationId = null }] of newImages.entries()) {
          this.imageRepository.insertImage(ownerId, {
            id: imageIds[index],
            operationId,
            inputIndex: index,
            width: image.width,
            height: image.height,
            faceBox,
          });
        }
        return insertRows(imageIds);
      });
    } catch (error) {
      await Promise.allSettled(writes);
      await this.imageFiles.deleteImages(ownerId, imageIds);
      throw error;
    }
  }

  /**
   * Runs `deleteRows` in a transaction that has committed by the time this method returns, then
   * deletes the files of the image ids that it returned.
   */
  eraseImages(ownerId: string, deleteRows: () => string[]): Promise<void> {
    const imageIds = this.database.transaction(() => {
      requestVacuum(this.database);
      return deleteRows();
    });
    // The checkpoint comes last, because it can fail on a full disk.
    return this.imageFiles.deleteImages(ownerId, imageIds).then(() => truncateWal(this.database));
  }

  /** Must run before the server accepts requests. */
  async deleteOrphanFiles(): Promise<void> {
    for (const ownerId of await this.imageFiles.listOwnerIds()) {
      const storedIds = new Set(this.imageRepository.listImageIds(ownerId));
      const fileIds = await this.imageFiles.listImageIds(ownerId);
      await this.imageFiles.deleteImages(
        ownerId,
        fileIds.filter(id => !storedIds.has(id)),
      );
      if (storedIds.size === 0) await this.imageFiles.deleteOwnerDirectory(ownerId);
    }
  }
}
