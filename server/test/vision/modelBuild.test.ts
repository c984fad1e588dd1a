import { describe, expect, it } from 'vitest';
import { GraphBuilder } from '../../scripts/models/GraphBuilder.js';
import { addChannelPadding, addConvolution } from '../../scripts/models/layers.js';
import { pruneChannels } from '../../scripts/models/pruneChannels.js';
import { replacePRelu } from '../../scripts/models/replacePRelu.js';
import { rewriteGraph } from '../../scripts/models/rewriteGraph.js';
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

/** Expands to 16 channels, filters each, and sums the odd ones. Returns the filtered tensor too. */
function createBottleneckGraph() {
  const graph = new GraphBuilder();
  const createWeight = (shape, getValue = index => index - 7) => ({
    shape,
    values: new Float32Array(shape.reduce((product, size) => product * size)).map((_, index) =>
      getValue(index),
    ),
  });
  const expanded = addConvolution(graph, graph.addInput('input', INPUT_SHAPE), {
    filter: createWeight([1, 1, 3, 16]),
    bias: createWeight([16]),
  });
  const filtered = addConvolution(graph, graph.addNode('Relu', [expanded]), {
    filter: createWeight([1, 1, 16, 1]),
    isDepthwise: true,
  });
  const oddChannelFilter = createWeight([1, 1, 16, 1], index => index % 2);
  graph.addOutput('output', addConvolution(graph, filtered, { filter: oddChannelFilter }));
  return { graph, filtered };
}

describe('pruneChannels', () => {
  it('shrinks a model without changing its output', async () => {
    const model = createBottleneckGraph().graph.encodeModel('test');
    const input = [1, 2, 3, 4, 5, 6];

    const prunedModel = rewriteGraph(model, pruneChannels);

    expect(prunedModel.length).toBeLessThan(model.length);
    expect(await runEncodedModel(prunedModel, input)).toEqual(await runEncodedModel(model, input));
  });

  it('keeps the channels of a tensor that has a second reader', () => {
    const { graph, filtered } = createBottleneckGraph();
    graph.addOutput('features', filtered);
    const model = graph.encodeModel('test');

    expect(rewriteGraph(model, pruneChannels)).toEqual(model);
  });
});

describe('the model build', () => {
  it('replaces PRelu with an equivalent for slopes below 0, below 1 and above 1', async () => {
    const graph = new GraphBuilder();
    const slopes = graph.addFloatConstant([-0.5, 0.25, 2], [3, 1, 1]);
    graph.addOutput(
      'output',
      graph.addNode('PRelu', [graph.addInput('input', INPUT_SHAPE), slopes]),
    );

    const output = await runEncodedModel(
      rewriteGraph(graph.encodeModel('test'), replacePRelu),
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
