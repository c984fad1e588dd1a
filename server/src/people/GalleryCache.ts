import { LRUCache } from 'lru-cache';
import type { FaceRepository } from './FaceRepository.js';
import { Gallery, type GalleryComparison } from './Gallery.js';

const MAX_CACHE_BYTES = 512 * 1024 * 1024;

/** Holds the galleries of recently active accounts. Every committed change to faces updates it. */
export class GalleryCache {
  private readonly galleriesByOwnerId = new LRUCache<string, Gallery>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: gallery => gallery.byteLength,
    memoMethod: ownerId => new Gallery(this.faceRepository.listEmbeddings(ownerId)),
  });

  constructor(private readonly faceRepository: FaceRepository) {}

  /** Returns one comparison for each of `faces`. */
  compareFaces(
    ownerId: string,
    faces: { embedding: Float32Array }[],
  ): Promise<GalleryComparison[]> {
    return this.galleriesByOwnerId
      .memo(ownerId)
      .compareEmbeddings(faces.map(face => face.embedding));
  }

  /** Does nothing when the gallery is not cached, because the next read loads the change. */
  updateGallery(ownerId: string, applyChange: (gallery: Gallery) => void): void {
    const gallery = this.galleriesByOwnerId.get(ownerId);
    if (!gallery) return;
    // Removing and adding the entry makes the cache measure it again.
    this.galleriesByOwnerId.delete(ownerId);
    applyChange(gallery);
    this.galleriesByOwnerId.set(ownerId, gallery);
  }

  evictGallery(ownerId: string): void {
    this.galleriesByOwnerId.delete(ownerId);
  }
}
