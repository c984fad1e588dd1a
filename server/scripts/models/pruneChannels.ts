import onnxProto from 'onnx-proto';
import { readInitializer, type Graph } from './rewriteGraph.js';

const { onnx } = onnxProto;

type Node = onnxProto.onnx.NodeProto;

/** A channel that is read only with smaller weights cannot change a 32-bit sum. */
const MIN_WEIGHT = 1e-8;

/** ONNX Runtime's vectorised kernels process this many channels at once. */
const CHANNEL_BLOCK_SIZE = 8;

/**
 * Removes the channels whose weights training has reduced to zero. A channel that a convolution
 * ignores is also removed from the layers that compute it, so the model's output is the same.
 */
export function pruneChannels(graph: Graph): void {
  const nodes = graph.node.map(node => new onnx.NodeProto(node));
  for (const consumer of nodes.filter(isDenseConvolution)) {
    const producers = findProducers(graph, nodes, consumer);
    if (!producers) continue;

    const channels = listUsedChannels(graph, consumer.input[1]);
    selectChannels(graph, consumer.input[1], 1, channels);
    for (const node of producers) {
      for (const name of node.input.slice(1)) selectChannels(graph, name, 0, channels);
      const group = findGroupAttribute(node);
      if (group && !isDenseConvolution(node)) group.i = channels.size;
    }
  }
}

/**
 * Returns the per-channel layers before `consumer` and the dense convolution before them. Returns
 * null when another kind of layer intervenes, or when one of their outputs has a second reader.
 */
function findProducers(graph: Graph, nodes: Node[], consumer: Node): Node[] | null {
  const [tensorName] = consumer.input;
  const producer = nodes.find(node => node.output.includes(tensorName));
  const readNames = [...nodes.flatMap(node => node.input), ...graph.output.map(({ name }) => name)];
  if (!producer || readNames.filter(name => name === tensorName).length > 1) return null;
  if (isDenseConvolution(producer)) return [producer];
  if (!isPerChannelLayer(graph, producer)) return null;

  const earlierProducers = findProducers(graph, nodes, producer);
  return earlierProducers && [...earlierProducers, producer];
}

function findGroupAttribute(node: Node) {
  return node.attribute.find(({ name }) => name === 'group');
}

function isDenseConvolution(node: Node): boolean {
  return node.opType === 'Conv' && Number(findGroupAttribute(node)?.i ?? 1) === 1;
}

function isPerChannelLayer(graph: Graph, node: Node): boolean {
  if (node.opType !== 'Conv') return ['PRelu', 'Relu'].includes(node.opType);
  const [outputCount, inputsPerGroup] = readInitializer(graph, node.input[1]).shape;
  return inputsPerGroup === 1 && Number(findGroupAttribute(node)?.i) === outputCount;
}

/** Returns the input channels that a filter reads, with enough others to fill the last block. */
function listUsedChannels(graph: Graph, filterName: string): Set<number> {
  const { values, shape } = readInitializer(graph, filterName);
  const channels = new Set<number>();
  values.forEach((weight, index) => {
    if (Math.abs(weight) >= MIN_WEIGHT) channels.add(getAxisIndex(shape, 1, index));
  });
  for (let channel = 0; channel < shape[1] && channels.size % CHANNEL_BLOCK_SIZE > 0; channel++) {
    channels.add(channel);
  }
  return channels;
}

/** Keeps only `channels` along `axis` of the initializer `name`. */
function selectChannels(graph: Graph, name: string, axis: number, channels: Set<number>): void {
  const { tensor, values, shape } = readInitializer(graph, name);
  const selected = values.filter((_, index) => channels.has(getAxisIndex(shape, axis, index)));
  tensor.rawData = new Uint8Array(selected.buffer);
  tensor.dims = shape.with(axis, channels.size);
}

/** Converts an index into a tensor's values to the index along `axis`. */
function getAxisIndex(shape: number[], axis: number, valueIndex: number): number {
  const stride = shape.slice(axis + 1).reduce((product, size) => product * size, 1);
  return Math.floor(valueIndex / stride) % shape[axis];
}
