import { describe, expect, it } from 'vitest';
import { GraphBuilder } from '../../scripts/models/GraphBuilder.js';
import { addChannelPadding } from '../../scripts/models/layers.js';
import { replacePRelu } from '../../scripts/models/replacePRelu.js';
import { getMeshTriangles } from '../../src/vision/meshTriangles.js';
import { onnxRuntime } from '../../src/vision/models.js';

const INPUT_SHAPE = [1, 3, 1, 2];

async function runEncodedModel(model: Uint8Array, values: number[]) {
  const session = await onnxRuntime.InferenceSession.create(model);
  const { output } = await session.run({
    input: new onnxRuntime.Tensor('float32', values, INPUT_SHAPE),
  });
  return [...output.data];
}

describe('the model build', () => {
  it('replaces PRelu with an equivalent for slopes below 0, below 1 and above 1', async () => {
    const graph = new GraphBuilder();
    const slopes = graph.addFloatConstant([-0.5, 0.25, 2], [3, 1, 1]);
    graph.addOutput(
      'output',
      graph.addNode('PRelu', [graph.addInput('input', INPUT_SHAPE), slopes]),
    );

    const output = await runEncodedModel(
      replacePRelu(graph.encodeModel('test')),
      [-4, 4, -4, 4, -4, 4],
    );

    expect(output).toEqual([2, 4, -1, 4, -8, 4]);
  });

  it('pads a tensor with zero channels', async () => {
    const graph = new GraphBuilder();
    graph.addOutput('output', addChannelPadding(graph, graph.addInput('input', INPUT_SHAPE), 3));

    const output = await runEncodedModel(graph.encodeModel('test'), [1, 2, 3, 4, 5, 6]);

    expect(output).toEqual([1, 2, 3, 4, 5, 6, 0, 0, 0, 0, 0, 0]);
  });

  it('writes triangles that cover all 468 landmarks', () => {
    expect(new Set(getMeshTriangles().flat())).toEqual(new Set(Array(468).keys()));
  });
});
