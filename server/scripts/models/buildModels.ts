// Writes server/models/ from the weights that ship in the model packages.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMBEDDING_LENGTH } from '../../src/vision/matching.js';
import { MESH_TRIANGLES_FILE_NAME, MODEL_DIRECTORY } from '../../src/vision/modelFiles.js';
import { buildAttributeModels } from '../attribute-models/buildAttributeModels.js';
import { convertGraphModel, type ModelSignature } from './convertGraphModel.js';
import { GraphBuilder } from './GraphBuilder.js';
import { getPackageFilePath } from './packageFiles.js';
import { pruneChannels } from './pruneChannels.js';
import { replacePRelu } from './replacePRelu.js';
import { rewriteGraph } from './rewriteGraph.js';

const HUMAN_MODELS: Record<string, ModelSignature> = {
  blazeface: {
    inputShape: [1, 3, 'height', 'width'],
    outputs: {
      fineLogits: 'Identity',
      coarseLogits: 'Identity_1',
      fineOffsets: 'Identity_2',
      coarseOffsets: 'Identity_3',
    },
  },
  facemesh: {
    inputShape: [1, 3, 192, 192],
    outputs: {
      coordinates: 'Identity_2',
      faceLogit: 'StatefulPartitionedCall/model_1/conv2d_31/BiasAdd',
    },
  },
  iris: {
    inputShape: [1, 3, 64, 64],
    outputs: { coordinates: 'StatefulPartitionedCall/model/conv_eyes_contours_and_brows/BiasAdd' },
  },
  faceres: {
    inputShape: [1, 3, 224, 224],
    outputs: {
      ageProbabilities: 'age_pred/Softmax',
      maleProbability: 'gender_pred/Sigmoid',
    },
  },
  emotion: { inputShape: [1, 1, 64, 64], outputs: { probabilities: 'Identity' } },
};

function writeModelFile(fileName: string, content: Uint8Array | string): void {
  writeFileSync(path.join(MODEL_DIRECTORY, fileName), content);
}

function writeModel(name: string, encodedModel: Uint8Array): void {
  writeModelFile(`${name}.onnx`, rewriteGraph(encodedModel, pruneChannels, replacePRelu));
}

/** The cosine distance between every query and every gallery row, all of unit length. */
function buildDistanceMatrixModel(): Uint8Array {
  const graph = new GraphBuilder();
  const queries = graph.addInput('queries', ['queryCount', EMBEDDING_LENGTH]);
  const gallery = graph.addInput('gallery', ['galleryCount', EMBEDDING_LENGTH]);
  const [zero, one, two] = [0, 1, 2].map(value => graph.addFloatConstant([value], []));
  const similarities = graph.addNode('Gemm', [queries, gallery], { transB: 1 });
  const distances = graph.addNode('Sub', [one, similarities]);
  graph.addOutput('distances', graph.addNode('Clip', [distances, zero, two]));
  return graph.encodeModel('distance_matrix');
}

function readMeshTriangles(): number[][] {
  const sourcePath = getPackageFilePath('@vladmandic/human/src/face/facemeshcoords.ts');
  const match = /TRI468: number\[\] = (\[[^\]]+\])/.exec(readFileSync(sourcePath, 'utf8'));
  if (!match) throw new Error(`${sourcePath} does not define TRI468`);
  const indices: number[] = JSON.parse(match[1]);
  return Array.from({ length: indices.length / 3 }, (_, row) =>
    indices.slice(row * 3, row * 3 + 3),
  );
}

mkdirSync(MODEL_DIRECTORY, { recursive: true });
for (const [name, signature] of Object.entries(HUMAN_MODELS)) {
  const modelPath = getPackageFilePath(`@vladmandic/human/models/${name}.json`);
  writeModel(name, convertGraphModel(modelPath, signature));
}
for (const [name, model] of Object.entries(buildAttributeModels())) {
  writeModel(name, model);
}
for (const name of ['fr_feature', 'fr_liveness']) {
  const modelPath = getPackageFilePath(`faceplugin-face-recognition-js/model/${name}.onnx`);
  writeModel(name, readFileSync(modelPath));
}
writeModel('distance_matrix', buildDistanceMatrixModel());
writeModelFile(MESH_TRIANGLES_FILE_NAME, JSON.stringify(readMeshTriangles()));
console.log(`Built the models in ${MODEL_DIRECTORY}`);
