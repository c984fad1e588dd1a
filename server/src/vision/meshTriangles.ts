import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MESH_TRIANGLES_FILE_NAME, MODEL_DIRECTORY } from './modelFiles.js';

let meshTriangles: number[][] | undefined;

/** Returns the triangles of the face mesh, each as three landmark indices. */
export function getMeshTriangles(): number[][] {
  const filePath = path.join(MODEL_DIRECTORY, MESH_TRIANGLES_FILE_NAME);
  meshTriangles ??= JSON.parse(readFileSync(filePath, 'utf8')) as number[][];
  return meshTriangles;
}
