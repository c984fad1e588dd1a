import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;

export type Graph = onnxProto.onnx.GraphProto;

/** Decodes a model, applies `rewrites` to its graph in order, and encodes it again. */
export function rewriteGraph(
  encodedModel: Uint8Array,
  ...rewrites: ((graph: Graph) => void)[]
): Uint8Array {
  const model = onnx.ModelProto.decode(encodedModel);
  const graph = new onnx.GraphProto(model.graph ?? {});
  for (const applyRewrite of rewrites) applyRewrite(graph);
  model.graph = graph;
  return onnx.ModelProto.encode(model).finish();
}

/** Returns the float initializer `name` with a copy of its values and its shape. */
export function readInitializer(graph: Graph, name: string) {
  const tensor = graph.initializer.find(initializer => initializer.name === name);
  if (!tensor?.rawData?.length || !tensor.dims) {
    throw new Error(`${name} is not an initializer with raw data`);
  }
  const values = new Float32Array(new Uint8Array(tensor.rawData).buffer);
  return { tensor, values, shape: tensor.dims.map(Number) };
}
