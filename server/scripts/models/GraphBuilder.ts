import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;
const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

const IR_VERSION = 7;
const OPSET_VERSION = 13;

/** Numbers are encoded as integers, because no operator in use has a float attribute. */
export type Attributes = Record<string, number | number[] | string>;

/** A string names a dimension whose size is known only at run time. */
export type Shape = (number | string)[];

/** Builds an ONNX graph. Each method that adds a tensor returns its name, for use as an input. */
export class GraphBuilder {
  private readonly nodes: onnxProto.onnx.INodeProto[] = [];
  private readonly initializers: onnxProto.onnx.ITensorProto[] = [];
  private readonly inputs: onnxProto.onnx.IValueInfoProto[] = [];
  private readonly outputs: onnxProto.onnx.IValueInfoProto[] = [];

  addInput(name: string, shape: Shape): string {
    const dim = shape.map(size =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } });
    return name;
  }

  addOutput(name: string, source: string): void {
    this.nodes.push({ opType: 'Identity', input: [source], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
  }

  addFloatConstant(values: ArrayLike<number>, shape: number[]): string {
    return this.addInitializer(DataType.FLOAT, shape, Float32Array.from(values).buffer);
  }

  addIntegerConstant(values: number[]): string {
    const { buffer } = BigInt64Array.from(values, BigInt);
    return this.addInitializer(DataType.INT64, [values.length], buffer);
  }

  addNode(opType: string, inputs: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.nodes.push({ name, opType, input: inputs, output: [name], attribute });
    return name;
  }

  encodeModel(name: string): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name,
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }

  private addInitializer(dataType: number, dims: number[], buffer: ArrayBuffer): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push({ name, dataType, dims, rawData: new Uint8Array(buffer) });
    return name;
  }
}

function encodeAttribute([name, value]: [string, Attributes[string]]) {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.INTS, ints: value };
}
