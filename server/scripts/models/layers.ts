// Layers that take weights in TensorFlow's layout and operate on NCHW tensors.
import type { GraphBuilder } from './GraphBuilder.js';
import type { Weight } from './tensorflowWeights.js';

export interface WindowOptions {
  stride?: number;
  padding?: 'SAME' | 'VALID';
}

interface ConvolutionOptions extends WindowOptions {
  /** Shape [height, width, inputChannels, outputChannels]; the last is 1 when `isDepthwise`. */
  filter: Weight;
  bias?: Weight;
  isDepthwise?: boolean;
}

export function addConvolution(graph: GraphBuilder, input: string, options: ConvolutionOptions) {
  const { filter, bias, isDepthwise } = options;
  const [height, width, inputCount, outputCount] = filter.shape;
  const tapCount = height * width;
  const transposed = filter.values.map((_, index) => {
    const tap = index % tapCount;
    const inputChannel = Math.floor(index / tapCount) % inputCount;
    const outputChannel = Math.floor(index / (tapCount * inputCount));
    return filter.values[(tap * inputCount + inputChannel) * outputCount + outputChannel];
  });
  const channelShape = isDepthwise ? [inputCount, 1] : [outputCount, inputCount];
  const inputs = [input, graph.addFloatConstant(transposed, [...channelShape, height, width])];
  if (bias) inputs.push(addWeight(graph, bias));
  return graph.addNode('Conv', inputs, {
    kernel_shape: [height, width],
    group: isDepthwise ? inputCount : 1,
    ...getWindowAttributes(options),
  });
}

/**
 * Appends `channelCount` zero channels to a tensor of `channelCount` channels. It is a convolution
 * because a Pad makes ONNX Runtime leave its vectorised tensor layout for the rest of the block.
 */
export function addChannelPadding(graph: GraphBuilder, input: string, channelCount: number) {
  const outputCount = 2 * channelCount;
  const values = new Float32Array(channelCount * outputCount);
  for (let channel = 0; channel < channelCount; channel++)
    values[channel * outputCount + channel] = 1;
  return addConvolution(graph, input, {
    filter: { values, shape: [1, 1, channelCount, outputCount] },
  });
}

export function addMaxPool(
  graph: GraphBuilder,
  input: string,
  options: WindowOptions & { size: number },
) {
  return graph.addNode('MaxPool', [input], {
    kernel_shape: [options.size, options.size],
    ...getWindowAttributes(options),
  });
}

/** Averages each channel, giving shape [1, channels]. */
export function addGlobalAveragePool(graph: GraphBuilder, input: string) {
  return graph.addNode('Flatten', [graph.addNode('GlobalAveragePool', [input])]);
}

/** `matrix` has shape [inputs, outputs]. */
export function addDense(graph: GraphBuilder, input: string, matrix: Weight, bias: Weight) {
  return graph.addNode('Gemm', [input, addWeight(graph, matrix), addWeight(graph, bias)]);
}

/** Adds one value per channel, shaped to broadcast over an NCHW tensor. */
export function addChannelConstant(graph: GraphBuilder, { values }: Weight) {
  return graph.addFloatConstant(values, [values.length, 1, 1]);
}

function addWeight(graph: GraphBuilder, { values, shape }: Weight) {
  return graph.addFloatConstant(values, shape);
}

function getWindowAttributes({ stride = 1, padding = 'SAME' }: WindowOptions) {
  return { strides: [stride, stride], auto_pad: padding === 'SAME' ? 'SAME_UPPER' : 'VALID' };
}
