import { calculateDistanceMatrix } from '../vision/distanceMatrix.js';
import { calculateDistance, EMBEDDING_LENGTH } from '../vision/matching.js';

/** Rows that each allocation reserves for later enrolments. */
const RESERVED_ROW_COUNT = 64;

interface FaceReference {
  faceId: string;
  personId: string;
}

export interface GalleryFace extends FaceReference {
  embedding: Float32Array;
}

export interface NearestFace extends FaceReference {
  distance: number;
}

/** Compares one embedding with the faces that the gallery holds at the time of each call. */
export interface GalleryComparison {
  findNearestFace(includesPerson?: (personId: string) => boolean): NearestFace | undefined;
}

/** The embeddings of one account as a matrix with one row per face, for exhaustive search. */
export class Gallery {
  private matrix = new Float32Array();
  /** A removed face leaves a gap. Rows are never reused, so earlier comparisons stay valid. */
  private readonly facesByRow: (FaceReference | undefined)[] = [];

  constructor(faces: GalleryFace[]) {
    this.allocateRows(faces.length);
    for (const face of faces) this.addFace(face);
  }

  get byteLength(): number {
    return this.matrix.byteLength;
  }

  addFace({ faceId, personId, embedding }: GalleryFace): void {
    const row = this.facesByRow.length;
    if (row * EMBEDDING_LENGTH === this.matrix.length) this.allocateRows(row);
    this.getRow(row).set(embedding);
    this.facesByRow.push({ faceId, personId });
  }

  removeFaces(faceIds: string[]): void {
    for (const [row, face] of this.facesByRow.entries()) {
      if (face && faceIds.includes(face.faceId)) {
        this.getRow(row).fill(0);
        this.facesByRow[row] = undefined;
      }
    }
  }

  async compareEmbeddings(embeddings: Float32Array[]): Promise<GalleryComparison[]> {
    const rowCount = this.facesByRow.length;
    const queries = new Float32Array(embeddings.length * EMBEDDING_LENGTH);
    embeddings.forEach((embedding, index) => queries.set(embedding, index * EMBEDDING_LENGTH));
    const distanceMatrix = await calculateDistanceMatrix(
      queries,
      this.matrix.subarray(0, rowCount * EMBEDDING_LENGTH),
    );

    return embeddings.map((embedding, index) => {
      const distances = distanceMatrix.subarray(index * rowCount, (index + 1) * rowCount);
      return {
        findNearestFace: includesPerson =>
          this.findNearestFace(embedding, distances, includesPerson),
      };
    });
  }

  private findNearestFace(
    embedding: Float32Array,
    distances: Float32Array,
    includesPerson: (personId: string) => boolean = () => true,
  ): NearestFace | undefined {
    let nearest: NearestFace | undefined;
    let minDistance = Infinity;
    for (let row = 0; row < this.facesByRow.length; row++) {
      // A face that was enrolled after the matrix product has no entry in `distances`.
      const distance =
        row < distances.length ? distances[row] : calculateDistance(this.getRow(row), embedding);
      if (distance >= minDistance) continue;
      const face = this.facesByRow[row];
      if (face && includesPerson(face.personId)) {
        nearest = { ...face, distance };
        minDistance = distance;
      }
    }
    return nearest;
  }

  private getRow(row: number): Float32Array {
    return this.matrix.subarray(row * EMBEDDING_LENGTH, (row + 1) * EMBEDDING_LENGTH);
  }

  private allocateRows(rowCount: number): void {
    const matrix = new Float32Array((rowCount + RESERVED_ROW_COUNT) * EMBEDDING_LENGTH);
    matrix.set(this.matrix);
    this.matrix = matrix;
  }
}
