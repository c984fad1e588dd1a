// face-api ships these two networks as weights without a graph, so their graphs are defined here.
import { addGlobalAveragePool, addMaxPool } from '../models/layers.js';
import { FaceApiNetwork } from './FaceApiNetwork.js';

/** Returns each encoded ONNX model by its name. */
export function buildAttributeModels(): Record<string, Uint8Array> {
  return {
    age_gender: buildAgeGenderModel('age_gender'),
    face_expression: buildExpressionModel('face_expression'),
  };
}

/** A small Xception network with one head for age and one for gender. */
function buildAgeGenderModel(name: string): Uint8Array {
  const network = new FaceApiNetwork(name);
  let tensor = network.addRelu(network.addConvolution(network.input, 'entry_flow/conv_in', 2));
  tensor = addDownsamplingBlock(network, tensor, 'entry_flow/reduction_block_0');
  tensor = addDownsamplingBlock(network, tensor, 'entry_flow/reduction_block_1');
  for (const scope of ['middle_flow/main_block_0', 'middle_flow/main_block_1']) {
    tensor = network.addNode('Add', [addSeparableChain(network, tensor, scope, 3), tensor]);
  }
  tensor = addDownsamplingBlock(network, tensor, 'exit_flow/reduction_block');
  tensor = network.addRelu(network.addSeparableConvolution(tensor, 'exit_flow/separable_conv'));

  const features = addGlobalAveragePool(network, tensor);
  network.addOutput('age', network.addDense(features, 'fc/age'));
  network.addOutput('genderLogits', network.addDense(features, 'fc/gender'));
  return network.encodeModel(name);
}

function addSeparableChain(
  network: FaceApiNetwork,
  input: string,
  scope: string,
  layerCount: number,
): string {
  let tensor = input;
  for (let index = 0; index < layerCount; index++) {
    const layerScope = `${scope}/separable_conv${index}`;
    tensor = network.addSeparableConvolution(network.addRelu(tensor), layerScope);
  }
  return tensor;
}

function addDownsamplingBlock(network: FaceApiNetwork, input: string, scope: string): string {
  const chain = addSeparableChain(network, input, scope, 2);
  return network.addNode('Add', [
    addMaxPool(network, chain, { size: 3, stride: 2 }),
    network.addConvolution(input, `${scope}/expansion_conv`, 2),
  ]);
}

/** Four blocks, each halving the resolution, in which a layer reads the sum of all earlier layers. */
function buildExpressionModel(name: string): Uint8Array {
  const network = new FaceApiNetwork(name);
  let tensor = network.input;
  for (const scope of ['dense0', 'dense1', 'dense2', 'dense3']) {
    let sum = network.addRelu(
      tensor === network.input
        ? network.addConvolution(tensor, `${scope}/conv0`, 2)
        : network.addSeparableConvolution(tensor, `${scope}/conv0`, 2),
    );
    tensor = sum;
    for (const layer of ['conv1', 'conv2', 'conv3']) {
      const layerOutput = network.addSeparableConvolution(tensor, `${scope}/${layer}`);
      sum = network.addNode('Add', [layerOutput, sum]);
      tensor = network.addRelu(sum);
    }
  }

  const features = addGlobalAveragePool(network, tensor);
  network.addOutput('features', features);
  network.addOutput('logits', network.addDense(features, 'fc'));
  return network.encodeModel(name);
}
