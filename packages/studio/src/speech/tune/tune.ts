import { biasOf, residualBlock } from './blocks.ts';
import { upsample } from './convolve.ts';
import { Graph } from './graph.ts';

const GENERATOR = '/decoder/decoder/generator';
const BLOCKS_A_STAGE = 3;
const SAMPLES_A_ROW = 300;

/** The generator's two stages: how many rows each mirrors in front of its input, and the node that ends it. */
const STAGES = [
  { stage: 0, mirroredRows: 0, end: 'Div_2' },
  { stage: 1, mirroredRows: 1, end: 'Div_4' },
];

const output = (node: string) => `${GENERATOR}/${node}_output_0`;

/** Writes a Kokoro that makes the same sound with fewer multiplications and fewer passes over memory. */
export function tuneModel(original: string, graphPath: string, weightsPath: string): void {
  const graph = new Graph(original);
  for (const stage of STAGES) rebuildStage(graph, stage);
  cropSilence(graph);
  graph.save(graphPath, weightsPath);
}

/** A stage upsamples the speech, adds the voice's excitation, and takes the mean of three residual blocks. */
function rebuildStage(graph: Graph, { stage, mirroredRows, end }: (typeof STAGES)[number]): void {
  const firstAxis = graph.integers([0]);
  const timeMajor = (value: string) => graph.op('Transpose', [graph.op('Squeeze', [value, firstAxis])]);

  const upsampler = output(`ups.${stage}/ConvTranspose`);
  const upsampled = upsample(graph, timeMajor(graph.inputOf(upsampler, 0)), upsampler);
  const mirrored = graph.op('Slice', [upsampled, graph.integers([1]), graph.integers([1 + mirroredRows])]);
  const speech = graph.op('Concat', [mirrored, upsampled], { axis: 0 });
  const excitation = timeMajor(output(`noise_convs.${stage}/Conv`));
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
  graph.replace(output(end), graph.op('Unsqueeze', [graph.op('Transpose', [mean]), firstAxis]));
}

/**
 * Kokoro puts silence around all it says. Two new inputs give the first and last row of features to turn into sound,
 * so the costly generator skips it. Shortening those tokens instead would swallow the first consonant.
 */
function cropSilence(graph: Graph): void {
  const bounds = [graph.input('first_row'), graph.input('end_row')];
  const crop = (node: string, scale: number) => {
    const scaled = bounds.map((bound) => graph.op('Mul', [bound, graph.integers([scale])]));
    graph.replace(output(node), graph.op('Slice', [graph.copy(output(node)), ...scaled, graph.integers([2])]));
  };
  crop('LeakyRelu', 1);
  crop('f0_upsamp/Resize', SAMPLES_A_ROW);
}
