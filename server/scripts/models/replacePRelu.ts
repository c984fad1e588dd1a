import onnxProto from 'onnx-proto';
import { readInitializer, type Graph } from './rewriteGraph.js';

const { onnx } = onnxProto;

/**
 * Rewrites each PRelu as x + (1 − slope) × Relu(−x), with 1 × 1 depthwise convolutions as the
 * multiplications. The result is the same, but ONNX Runtime has vectorised, fused kernels for these
 * operators and none for PRelu, which otherwise takes half of a run.
 */
export function replacePRelu(graph: Graph): void {
  function createScaleNode(input: string, factors: number[], output: string) {
    const name = `${output}_factors`;
    graph.initializer.push({
      name,
      dataType: onnx.TensorProto.DataType.FLOAT,
      dims: [factors.length, 1, 1, 1],
      floatData: factors,
    });
    const group = { name: 'group', type: onnx.AttributeProto.AttributeType.INT, i: factors.length };
    return { opType: 'Conv', input: [input, name], output: [output], attribute: [group] };
  }

  const slopeNames = new Set<string | null | undefined>();
  graph.node = graph.node.flatMap(node => {
    if (node.opType !== 'PRelu') return [node];
    const {
      input: [input, slopeName],
      output: [output],
    } = new onnx.NodeProto(node);
    const slopes = [...readInitializer(graph, slopeName).values];
    slopeNames.add(slopeName);
    const [negated, rectified, correction] = ['negated', 'rectified', 'correction'].map(
      suffix => `${output}_${suffix}`,
    );
    return [
      createScaleNode(
        input,
        slopes.map(() => -1),
        negated,
      ),
      { opType: 'Relu', input: [negated], output: [rectified] },
      createScaleNode(
        rectified,
        slopes.map(slope => 1 - slope),
        correction,
      ),
      { opType: 'Add', input: [correction, input], output: [output] },
    ];
  });
  graph.initializer = graph.initializer.filter(({ name }) => !slopeNames.has(name));
}
