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
    const distances = await calculateDistanceMatrix(
      Float32Array.from(embeddings.flatMap(embedding => [...embedding])),
      this.matrix.subarray(0, rowCount * EMBEDDING_LENGTH),
    );

    return embeddings.map((embedding, index) => {
      // A face that was enrolled after the matrix product has no entry in `distances`.
      const getDistance = (row: number) =>
        row < rowCount
          ? distances[index * rowCount + row]
          : calculateDistance(this.getRow(row), embedding);
      return {
        findNearestFace: includesPerson => this.findNearestFace(getDistance, includesPerson),
      };
    });
  }

  private findNearestFace(
    getDistance: (row: number) => number,
    includesPerson: (personId: string) => boolean = () => true,
  ): NearestFace | undefined {
    let nearest: NearestFace | undefined;
    for (let row = 0; row < this.facesByRow.length; row++) {
      const face = this.facesByRow[row];
      const distance = getDistance(row);
      if (face && distance < (nearest?.distance ?? Infinity) && includesPerson(face.personId)) {
        nearest = { ...face, distance };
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
