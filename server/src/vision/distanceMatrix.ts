import { EMBEDDING_LENGTH } from './matching.js';
import { runModel } from './models.js';

/**
 * The batch form of `calculateDistance`. Both arguments are concatenated embeddings. The result has
 * a row for each query and a column for each gallery embedding.
 */
export async function calculateDistanceMatrix(
  queries: Float32Array,
  gallery: Float32Array,
): Promise<Float32Array> {
  const inputs = [queries, gallery].map(data => ({
    data,
    shape: [data.length / EMBEDDING_LENGTH, EMBEDDING_LENGTH],
  }));
  const { distances } = await runModel('distance_matrix', ...inputs);
  return distances;
}
