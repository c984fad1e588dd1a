import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GraphBuilder, type Shape } from './GraphBuilder.js';
import {
  addChannelConstant,
  addChannelPadding,
  addConvolution,
  addDense,
  addGlobalAveragePool,
  addMaxPool,
  type WindowOptions,
} from './layers.js';
import { readWeights, type WeightsManifest } from './tensorflowWeights.js';

/** Attribute strings are base64 and attribute integers are decimal strings. */
interface TensorflowNode {
  name: string;
  op: string;
  input: string[];
  attr?: Partial<Record<string, { s?: string; list?: { s?: string[]; i?: string[] } }>>;
}

interface GraphModel {
  modelTopology: { node: TensorflowNode[] };
  weightsManifest: WeightsManifest;
}

export interface ModelSignature {
  /** NCHW. */
  inputShape: Shape;
  /** Maps each ONNX output name to its TensorFlow node. Nodes that feed none are dropped. */
  outputs: Record<string, string>;
}

/** Converts a TensorFlow.js graph model (NHWC) to an encoded ONNX model (NCHW). */
export function convertGraphModel(modelPath: string, signature: ModelSignature): Uint8Array {
  const model: GraphModel = JSON.parse(readFileSync(modelPath, 'utf8'));
  const getWeight = readWeights(path.dirname(modelPath), model.weightsManifest);
  const nodes = new Map(model.modelTopology.node.map(node => [node.name, node]));
  const convertedTensors = new Map<string, string>();
  const graph = new GraphBuilder();

  function getNode(nodeName: string): TensorflowNode {
    const node = nodes.get(nodeName);
    if (!node) throw new Error(`${modelPath} has no node named ${nodeName}`);
    return node;
  }

  function getTensor(nodeName: string): string {
    const node = getNode(nodeName);
    const tensor = convertedTensors.get(nodeName) ?? addFusedActivation(node, convertNode(node));
    convertedTensors.set(nodeName, tensor);
    return tensor;
  }

  function convertNode(node: TensorflowNode): string {
    const { op, input } = node;
    switch (op) {
      case 'Placeholder':
        return graph.addInput('input', signature.inputShape);
      case 'Const':
        return addChannelConstant(graph, getWeight(node.name));
      case 'Identity':
        return getTensor(input[0]);
      case 'Conv2D':
      case '_FusedConv2D':
      case 'DepthwiseConv2dNative':
        return addConvolution(graph, getTensor(input[0]), {
          filter: getWeight(input[1]),
          bias: op === '_FusedConv2D' ? getWeight(input[2]) : undefined,
          isDepthwise: op === 'DepthwiseConv2dNative',
          ...getWindowOptions(node),
        });
      case '_FusedMatMul':
        return addDense(graph, getTensor(input[0]), getWeight(input[1]), getWeight(input[2]));
      case 'MaxPool':
        return addMaxPool(graph, getTensor(input[0]), {
          size: Number(node.attr?.ksize?.list?.i?.[1]),
          ...getWindowOptions(node),
        });
      case 'Mean':
        return addGlobalAveragePool(graph, getTensor(input[0]));
      case 'Pad':
        // Every Pad in these models doubles the channel count. Its last value is the number added.
        return addChannelPadding(graph, getTensor(input[0]), getWeight(input[1]).values[7]);
      case 'Maximum': {
        // Maximum(Minimum(x, max), min) is one Clip, which ONNX Runtime fuses with a convolution.
        const [source, max] = getNode(input[0]).input;
        const limits = [input[1], max].map(name =>
          graph.addFloatConstant(getWeight(name).values, []),
        );
        return graph.addNode('Clip', [getTensor(source), ...limits]);
      }
      case 'Reshape': {
        const nhwc = graph.addNode('Transpose', [getTensor(input[0])], { perm: [0, 2, 3, 1] });
        return graph.addNode('Flatten', [nhwc]);
      }
      default:
        return graph.addNode(getElementwiseOperator(op), input.map(getTensor));
    }
  }

  function addFusedActivation(node: TensorflowNode, tensor: string): string {
    // The first fused operator is BiasAdd, which convertNode has applied.
    const activation = node.attr?.fused_ops?.list?.s?.[1];
    if (!activation) return tensor;
    const parameters = node.input.slice(3).map(getTensor);
    return graph.addNode(getElementwiseOperator(atob(activation)), [tensor, ...parameters]);
  }

  for (const [outputName, nodeName] of Object.entries(signature.outputs)) {
    graph.addOutput(outputName, getTensor(nodeName));
  }
  return graph.encodeModel(path.parse(modelPath).name);
}

const ELEMENTWISE_OPERATORS: Partial<Record<string, string>> = {
  Add: 'Add',
  AddV2: 'Add',
  Mul: 'Mul',
  Prelu: 'PRelu',
  Relu: 'Relu',
  Sigmoid: 'Sigmoid',
  Softmax: 'Softmax',
};

function getElementwiseOperator(tensorflowOperator: string): string {
  const operator = ELEMENTWISE_OPERATORS[tensorflowOperator];
  if (!operator) throw new Error(`Unsupported TensorFlow operator ${tensorflowOperator}`);
  return operator;
}

function getWindowOptions({ attr }: TensorflowNode): WindowOptions {
  return {
    stride: Number(attr?.strides?.list?.i?.[1]),
    padding: attr?.padding?.s === btoa('SAME') ? 'SAME' : 'VALID',
  };
}
