import { biasOf, residualBlock } from './blocks.ts';
import { convolve, upsample } from './convolve.ts';
import { Graph } from './graph.ts';

const GENERATOR = '/decoder/decoder/generator';
const BLOCKS_A_STAGE = 3;
const SAMPLES_A_ROW = 300;
/** The loudness that Kokoro plans for each row. It is above zero wherever the voice sounds. */
const ENERGY = '/encoder/N_proj/Conv_output_0';

/** The generator's two stages: how many rows each mirrors in front of its input, and the node that ends it. */
const STAGES = [
  { stage: 0, mirroredRows: 0, end: 'Div_2' },
  { stage: 1, mirroredRows: 1, end: 'Div_4' },
];

const DECODER_CONVOLUTIONS = ['encode', 'decode.0', 'decode.1', 'decode.2', 'decode.3'].flatMap((block) =>
  ['conv1', 'conv2'].map((conv) => `/decoder/decoder/${block}/${conv}/Conv_output_0`),
);

const output = (node: string) => `${GENERATOR}/${node}_output_0`;

/** Kokoro lays a signal out as [1, channel, time], and the rebuilt parts as [time, channel]. */
const timeMajor = (graph: Graph, value: string) =>
  graph.op('Transpose', [graph.op('Squeeze', [value, graph.integers([0])])]);
const channelMajor = (graph: Graph, value: string) =>
  graph.op('Unsqueeze', [graph.op('Transpose', [value]), graph.integers([0])]);

/** Writes a Kokoro that makes the same sound with fewer multiplications and fewer passes over memory. */
export function tuneModel(original: string, graphPath: string, weightsPath: string): void {
  const graph = new Graph(original);
  for (const stage of STAGES) rebuildStage(graph, stage);
  for (const conv of DECODER_CONVOLUTIONS) rebuildConvolution(graph, conv);
  cropSilence(graph);
  graph.save(graphPath, weightsPath);
}

function rebuildConvolution(graph: Graph, conv: string): void {
  const { values: weights, shape } = graph.read(graph.inputOf(conv, 1));
  const [outputs = 0, inputs = 0, taps = 0] = shape;
  const signal = timeMajor(graph, graph.inputOf(conv, 0));
  const length = graph.op('Shape', [signal], { end: 1 });
  const result = convolve(graph, signal, length, { weights, inputs, outputs, taps, dilation: 1 });
  graph.replace(conv, channelMajor(graph, graph.op('Add', [result, graph.inputOf(conv, 2)])));
}

/** A stage upsamples the speech, adds the voice's excitation, and takes the mean of three residual blocks. */
function rebuildStage(graph: Graph, { stage, mirroredRows, end }: (typeof STAGES)[number]): void {
  const upsampler = output(`ups.${stage}/ConvTranspose`);
  const upsampled = upsample(graph, timeMajor(graph, graph.inputOf(upsampler, 0)), upsampler);
  const mirrored = graph.op('Slice', [upsampled, graph.integers([1]), graph.integers([1 + mirroredRows])]);
  const speech = graph.op('Concat', [mirrored, upsampled], { axis: 0 });
  const excitation = timeMajor(graph, output(`noise_convs.${stage}/Conv`));
  const noise = residualBlock(graph, `${GENERATOR}/noise_res.${stage}`, excitation);
  const input = graph.op('Add', [noise.value, speech]);

  const blocks = Array.from({ length: BLOCKS_A_STAGE }, (_, index) =>
    residualBlock(graph, `${GENERATOR}/resblocks.${stage * BLOCKS_A_STAGE + index}`, input),
  );
  const sum = blocks.map(({ value }) => value).reduce((total, value) => graph.op('Add', [total, value]));
  const bias = biasOf(graph, upsampler).map((own, channel) =>
    blocks.reduce((total, { bias }) => total + (bias[channel] ?? 0) / BLOCKS_A_STAGE, own + (noise.bias[channel] ?? 0)),
  );
  const mean = graph.op('Add', [graph.op('Mul', [sum, graph.floats([1 / BLOCKS_A_STAGE])]), graph.floats(bias)]);
  graph.replace(output(end), channelMajor(graph, mean));
}

/**
 * Kokoro puts silence around all it says. The costly generator gets only the rows that will sound, and as many before
 * and after them as two new inputs ask for. Shortening the silent tokens instead would swallow the first consonant.
 */
function cropSilence(graph: Graph): void {
  const energy = graph.op('Reshape', [ENERGY, graph.integers([-1])]);
  const sounds = graph.op('Relu', [graph.op('Sign', [energy])]);
  const first = graph.op('Sub', [graph.op('ArgMax', [sounds]), graph.input('rows_before')]);
  const last = graph.op('Add', [graph.op('ArgMax', [sounds], { select_last_index: 1 }), graph.input('rows_after')]);
  const bounds = [graph.op('Max', [first, graph.integers([0])]), graph.op('Add', [last, graph.integers([1])])];
  const crop = (node: string, scale: number) => {
    const scaled = bounds.map((bound) => graph.op('Mul', [bound, graph.integers([scale])]));
    graph.replace(output(node), graph.op('Slice', [graph.copy(output(node)), ...scaled, graph.integers([2])]));
  };
  crop('LeakyRelu', 1);
  crop('f0_upsamp/Resize', SAMPLES_A_ROW);
}
