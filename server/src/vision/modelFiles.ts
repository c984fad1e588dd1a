import { fileURLToPath } from 'node:url';

/** Written by `npm run build:models`. It has the same relative path from src/ and from dist/. */
export const MODEL_DIRECTORY = fileURLToPath(new URL('../../models', import.meta.url));

export const MESH_TRIANGLES_FILE_NAME = 'meshTriangles.json';
