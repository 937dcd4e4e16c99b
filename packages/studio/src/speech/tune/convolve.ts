import type { Graph } from './graph.ts';
import { bandsFor, kernelSpectrum } from './spectrum.ts';

/** By a kernel's taps. Longer frames need fewer products but a dearer transform. */
const FRAME_SIZES: Record<number, number> = { 3: 16, 7: 24, 11: 32 };

export interface Kernel {
  /** Laid out as [output, input, tap]. */
  weights: Float32Array;
  channels: number;
  taps: number;
  dilation: number;
}

/** Convolves a [time, channel] signal of `length` rows in the frequency domain, with standard operators only. */
export function convolve(graph: Graph, signal: string, length: string, kernel: Kernel): string {
  const { weights, channels, taps } = kernel;
  const size = FRAME_SIZES[taps] ?? 4 * taps;
  const { forward, inverse, kernel: kernelTable } = bandsFor(size, taps);
  const bands = forward.length;
  const reshape = (value: string, ...shape: number[]) => graph.op('Reshape', [value, graph.integers(shape)]);
  const matrix = (rows: number[][]) => graph.floats(rows.flat(), [bands, rows.flat().length / bands]);

  const { toFrames, fromFrames } = framing(graph, length, size, kernel);
  const paddingRow = graph.floats(new Float32Array(channels), [1, channels]);
  const frames = graph.op('Gather', [graph.op('Concat', [signal, paddingRow], { axis: 0 }), toFrames]);
  const spectra = graph.op('Gemm', [matrix(forward), reshape(frames, size, -1)]);
  const spectrum = graph.floats(kernelSpectrum(weights, channels, kernelTable), [bands, channels, channels]);
  const products = graph.op('MatMul', [reshape(spectra, bands, -1, channels), spectrum]);
  const results = graph.op('Gemm', [matrix(inverse), reshape(products, bands, -1)], { transA: 1 });
  return graph.op('Gather', [reshape(results, -1, channels), fromFrames]);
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
