import { calculateDistance, EMBEDDING_LENGTH } from '../vision/matching.js';

export interface GalleryFace {
  faceId: string;
  personId: string;
  embedding: Float32Array;
}

export interface NearestFace {
  faceId: string;
  personId: string;
  distance: number;
}

/** The distances from one embedding to every face of a gallery. */
export interface GalleryComparison {
  findNearestFace(includesPerson?: (personId: string) => boolean): NearestFace | undefined;
}

/** The embeddings of one account, held in memory for exhaustive search. */
export class Gallery {
  constructor(private faces: GalleryFace[]) {}

  get byteLength(): number {
    return (this.faces.length + 1) * EMBEDDING_LENGTH * Float32Array.BYTES_PER_ELEMENT;
  }

  addFace(face: GalleryFace): void {
    this.faces.push(face);
  }

  removeFaces(faceIds: string[]): void {
    this.faces = this.faces.filter(face => !faceIds.includes(face.faceId));
  }

  compareEmbeddings(embeddings: Float32Array[]): GalleryComparison[] {
    return embeddings.map(embedding => {
      const distances = this.faces.map(face => calculateDistance(face.embedding, embedding));
      return {
        findNearestFace: (includesPerson = () => true) => {
          let nearest: NearestFace | undefined;
          this.faces.forEach(({ faceId, personId }, index) => {
            const distance = distances[index];
            if (distance < (nearest?.distance ?? Infinity) && includesPerson(personId)) {
              nearest = { faceId, personId, distance };
            }
          });
          return nearest;
        },
      };
    });
  }
}
