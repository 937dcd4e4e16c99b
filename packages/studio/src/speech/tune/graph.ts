import { closeSync, fsyncSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import proto, { type onnx as Onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = proto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;
/** The runtime maps aligned weights straight from their file, so that all processes share one copy. */
const ALIGNMENT = 4096;

type Attributes = Record<string, number | number[]>;

/** An ONNX model to edit. Values are known by name, and `op` gives the name of its result. */
export class Graph {
  readonly #model: Onnx.ModelProto;
  readonly #producers = new Map<string, Onnx.INodeProto>();
  readonly #constants = new Map<string, Onnx.ITensorProto>();
  readonly #names = new Map<string, string>();
  #count = 0;

  constructor(path: string) {
    this.#model = ModelProto.decode(readFileSync(path));
    for (const tensor of this.#body.initializer) this.#constants.set(tensor.name ?? '', tensor);
    for (const node of this.#body.node) for (const name of node.output ?? []) this.#producers.set(name, node);
  }

  get #body(): Onnx.GraphProto {
    return this.#model.graph as Onnx.GraphProto;
  }

  /** The name of an input of the node that makes `value`. */
  inputOf(value: string, index: number): string {
    return required(this.#producers.get(value)?.input?.[index], `input ${index} of ${value}`);
  }

  attributeOf(value: string, name: string): number {
    const attribute = this.#producers.get(value)?.attribute?.find((candidate) => candidate.name === name);
    return Number(required(attribute?.ints?.[0], `${name} of ${value}`));
  }

  read(name: string): { values: Float32Array; shape: number[] } {
    const { rawData, dims } = required(this.#constants.get(name), name);
    return { values: new Float32Array(new Uint8Array(rawData ?? []).buffer), shape: (dims ?? []).map(Number) };
  }

  floats(values: ArrayLike<number>, shape = [values.length]): string {
    return this.#constant(
      `floats.${this.#count++}`,
      FLOAT,
      values instanceof Float32Array ? values : Float32Array.from(values),
      shape,
    );
  }

  integers(values: number[], shape = [values.length]): string {
    return this.#constant(this.#nameFor('integers', [values, shape]), INT64, BigInt64Array.from(values, BigInt), shape);
  }

  /** Adds an input to the model: any number of integers. */
  input(name: string): string {
    this.#body.input.push({ name, type: { tensorType: { elemType: INT64 } } });
    return name;
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = this.#nameFor(opType, [input, attributes]);
    const { INT, INTS } = AttributeProto.AttributeType;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    this.#producers.set(name, { name, opType, input, output: [name], attribute });
    return name;
  }

  /** Another name for what `value` is now, which a later `replace` leaves alone. */
  copy(value: string): string {
    const name = `copy.${this.#count++}`;
    this.#producers.set(name, { ...required(this.#producers.get(value), value), name, output: [name] });
    return name;
  }

  /** Makes all that used `value` use `replacement`. */
  replace(value: string, replacement: string): void {
    required(this.#producers.get(value), value);
    this.#producers.set(value, { name: value, opType: 'Identity', input: [replacement], output: [value] });
  }

  /** Writes what the outputs depend on: the graph to `path`, and its large constants to `weightsPath`. */
  save(path: string, weightsPath: string): void {
    const nodes = new Set<Onnx.INodeProto>();
    const constants = new Set<Onnx.ITensorProto>();
    const visit = (name: string) => {
      const [node, constant] = [this.#producers.get(name), this.#constants.get(name)];
      if (constant) constants.add(constant);
      if (!node || nodes.has(node)) return;
      node.input?.forEach(visit);
      nodes.add(node);
    };
    for (const { name } of this.#body.output) visit(name ?? '');
    this.#body.node = [...new Set(this.#producers.values())].filter((node) => nodes.has(node));
    this.#body.initializer = storeApart(constants, weightsPath);
    writeFileSync(path, ModelProto.encode(this.#model).finish(), { flush: true });
  }

  /** The same definition gets the same name, so it is stored and computed once. */
  #nameFor(kind: string, definition: unknown): string {
    const key = JSON.stringify([kind, definition]);
    const name = this.#names.get(key) ?? `${kind}.${this.#count++}`;
    this.#names.set(key, name);
    return name;
  }

  #constant(name: string, dataType: number, values: Float32Array | BigInt64Array, dims: number[]): string {
    this.#constants.set(name, { name, dataType, dims, rawData: new Uint8Array(values.buffer) });
    return name;
  }
}

function storeApart(constants: Set<Onnx.ITensorProto>, path: string): Onnx.ITensorProto[] {
  const file = openSync(path, 'w');
  let offset = 0;
  const stored = [...constants].map((tensor) => {
    const { name, dataType, dims, rawData } = tensor;
    if (!rawData || rawData.length < ALIGNMENT) return tensor;
    const place = { location: basename(path), offset, length: rawData.length };
    const padding = new Uint8Array(ALIGNMENT - (rawData.length % ALIGNMENT));
    for (const bytes of [rawData, padding]) writeFileSync(file, bytes);
    offset += rawData.length + padding.length;
    const externalData = Object.entries(place).map(([key, value]) => ({ key, value: String(value) }));
    return { name, dataType, dims, externalData, dataLocation: TensorProto.DataLocation.EXTERNAL };
  });
  fsyncSync(file);
  closeSync(file);
  return stored;
}

function required<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) throw new Error(`The voice model has no ${what}`);
  return value;
}
