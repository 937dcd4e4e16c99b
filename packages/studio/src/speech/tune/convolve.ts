import type { Graph } from './graph.ts';
import { bandsFor, kernelSpectrum } from './spectrum.ts';

/** By a kernel's taps. Longer frames need fewer products but a dearer transform. */
const FRAME_SIZES: Record<number, number> = { 3: 8, 7: 24, 11: 32 };
/** The decoder has this many channels and few rows, so its time goes on reading weights, which longer frames multiply. */
const WIDE = 512;
const WIDE_FRAME_SIZE = 6;

export interface Kernel {
  /** Laid out as [output, input, tap]. */
  weights: Float32Array;
  inputs: number;
  outputs: number;
  taps: number;
  dilation: number;
}

/** Convolves a [time, channel] signal of `length` rows frame by frame, in bands, with standard operators only. */
export function convolve(graph: Graph, signal: string, length: string, kernel: Kernel): string {
  const { weights, inputs, outputs, taps } = kernel;
  const isWide = inputs >= WIDE;
  const size = isWide ? WIDE_FRAME_SIZE : (FRAME_SIZES[taps] ?? 4 * taps);
  const { forward, inverse, kernel: kernelTable } = bandsFor(size, taps);
  const bands = forward.length;
  const reshape = (value: string, ...shape: number[]) => graph.op('Reshape', [value, graph.integers(shape)]);
  const matrix = (rows: number[][]) => graph.floats(rows.flat(), [bands, rows.flat().length / bands]);

  const { toFrames, fromFrames } = framing(graph, length, size, kernel);
  const paddingRow = graph.floats(new Float32Array(inputs), [1, inputs]);
  const frames = graph.op('Gather', [graph.op('Concat', [signal, paddingRow], { axis: 0 }), toFrames]);
  const spectra = graph.op('Gemm', [matrix(forward), reshape(frames, size, -1)]);
  const byBand = reshape(spectra, bands, -1, inputs);
  const spectrum = kernelSpectrum(weights, kernelTable);
  const swap = (value: string) => graph.op('Transpose', [value], { perm: [0, 2, 1] });
  // The runtime copies a product's right side at each use, so the smaller side goes there.
  const products = isWide
    ? swap(graph.op('MatMul', [graph.floats(spectrum, [bands, outputs, inputs]), swap(byBand)]))
    : graph.op('MatMul', [byBand, graph.floats(swapped(spectrum, outputs, inputs), [bands, inputs, outputs])]);
  const results = graph.op('Gemm', [matrix(inverse), reshape(products, bands, -1)], { transA: 1 });
  return graph.op('Gather', [reshape(results, -1, outputs), fromFrames]);
}

/** From [band, row, column] to [band, column, row]. */
function swapped(values: Float32Array, rows: number, columns: number): Float32Array {
  return values.map((_, index) => {
    const place = index % (rows * columns);
    return values[index - place + (place % rows) * columns + Math.floor(place / rows)] as number;
  });
}

/**
 * The row numbers that cut a signal into [sample, frame] and put the results back in order. A dilation of d is
 * d interleaved signals, so frames come in blocks of d. Rows outside the signal become the padding row after its end.
 */
function framing(graph: Graph, length: string, size: number, { taps, dilation }: Kernel) {
  const hop = size - taps + 1;
  const operand = (value: string | number) => (typeof value === 'number' ? graph.integers([value], []) : value);
  const op = (name: string, ...values: (string | number)[]) => graph.op(name, values.map(operand));
  const rows = graph.op('Squeeze', [length]);
  const span = hop * dilation;
  const blocks = op('Div', op('Add', rows, span - 1), span);
  const frameCount = op('Mul', blocks, dilation);
  const frame = op('Range', 0, frameCount, 1);
  const starts = op('Add', op('Mul', op('Div', frame, dilation), span), op('Mod', frame, dilation));
  const offsets = Array.from({ length: size }, (_, sample) => (sample - (taps - 1) / 2) * dilation);
  // Row -1 is the last row, which is the padding too.
  const toFrames = op('Min', op('Max', op('Add', graph.integers(offsets, [size, 1]), starts), -1), rows);

  const places = Array.from({ length: span }, (_, place) => place);
  const inBlock = op(
    'Add',
    op('Mul', graph.integers(places.map((place) => Math.floor(place / dilation))), frameCount),
    graph.integers(places.map((place) => place % dilation)),
  );
  const blockStarts = graph.op('Unsqueeze', [op('Range', 0, frameCount, dilation), graph.integers([1])]);
  const everyRow = graph.op('Reshape', [op('Add', blockStarts, inBlock), graph.integers([-1])]);
  return { toFrames, fromFrames: graph.op('Slice', [everyRow, graph.integers([0]), length]) };
}

/** A transposed convolution of a [time, channel] signal, whose kernel is two strides long, as one matrix product. */
export function upsample(graph: Graph, signal: string, original: string): string {
  const { values, shape } = graph.read(graph.inputOf(original, 1));
  const [inputs = 0, outputs = 0, taps = 0] = shape;
  const stride = taps / 2;
  // From [input, output, tap] to [this row or the one before, input, tap within the stride, output].
  const weights = values.map((_, index) => {
    const [row, column] = [Math.floor(index / (stride * outputs)), index % (stride * outputs)];
    const tap = Math.floor(row / inputs) * stride + Math.floor(column / outputs);
    return values[((row % inputs) * outputs + (column % outputs)) * taps + tap] as number;
  });
  const padded = (before: number, after: number) => graph.op('Pad', [signal, graph.integers([before, 0, after, 0])]);
  const pairs = graph.op('Concat', [padded(0, 1), padded(1, 0)], { axis: 1 });
  const strides = graph.op('MatMul', [pairs, graph.floats(weights, [2 * inputs, stride * outputs])]);
  const rows = graph.op('Reshape', [strides, graph.integers([-1, outputs])]);
  const crop = graph.attributeOf(original, 'pads');
  return graph.op('Slice', [rows, graph.integers([crop]), graph.integers([-crop])]);
}
