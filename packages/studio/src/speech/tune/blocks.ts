import { convolve } from './convolve.ts';
import type { Graph } from './graph.ts';

const LAYERS = 3;
const EPSILON = 1e-5;

/** A [time, channel] signal that still lacks a constant for each channel. */
export interface Signal {
  value: string;
  bias: number[];
}

/**
 * One of the generator's residual blocks, rebuilt on a [time, channel] signal. Each of its steps begins by
 * normalising, which removes any constant, so the biases are only summed, for the caller to add once.
 */
export function residualBlock(graph: Graph, block: string, input: string): Signal {
  const output: Signal = { value: input, bias: [] };
  const length = graph.op('Shape', [input], { end: 1 });
  for (let layer = 0; layer < LAYERS; layer++) {
    const first = step(graph, block, `1.${layer}`, output.value, length);
    const second = step(graph, block, `2.${layer}`, first.value, length);
    output.value = graph.op('Add', [second.value, output.value]);
    output.bias = second.bias.map((bias, channel) => bias + (output.bias[channel] ?? 0));
  }
  return output;
}

/** Normalise, apply the voice's style, Snake, convolve: with all that is constant folded into the weights. */
function step(graph: Graph, block: string, name: string, input: string, length: string): Signal {
  const conv = `${block}/convs${name}/Conv_output_0`;
  const { values, shape } = graph.read(graph.inputOf(conv, 1));
  const [channels = 0, , taps = 0] = shape;
  const sineSquared = graph.inputOf(graph.inputOf(graph.inputOf(conv, 0), 1), 1);
  const alphaName = graph.inputOf(graph.inputOf(graph.inputOf(sineSquared, 0), 0), 0);
  const alpha = graph.read(alphaName).values;

  // Snake is x + sin²(αx)/α. Its division by α goes into the weights, and its product with α into the style.
  const angle = styledAngle(graph, input, `${block}/adain${name}`, alpha);
  const sine = graph.op('Sin', [angle]);
  const activated = graph.op('Add', [graph.op('Mul', [sine, sine]), angle]);
  const weights = values.map((weight, index) => weight / (alpha[Math.floor(index / taps) % channels] as number));
  return {
    value: convolve(graph, activated, length, {
      weights,
      inputs: channels,
      outputs: channels,
      taps,
      dilation: graph.attributeOf(conv, 'dilations'),
    }),
    bias: biasOf(graph, conv),
  };
}

export const biasOf = (graph: Graph, conv: string): number[] => [...graph.read(graph.inputOf(conv, 2)).values];

/** Snake's αx. The deviation, the style and α make one factor for each channel. */
function styledAngle(graph: Graph, input: string, norm: string, alpha: Float32Array): string {
  const op = (name: string, ...values: string[]) => graph.op(name, values);
  const meanOf = (value: string) => op('ReduceMean', value, graph.integers([0]));
  const styled = (part: string) =>
    op('Mul', op('Reshape', `${norm}/${part}_output_0`, graph.integers([1, -1])), graph.floats(alpha));
  const centred = op('Sub', input, meanOf(input));
  const variance = meanOf(op('Mul', centred, centred));
  const scale = op('Div', styled('Add_1'), op('Sqrt', op('Add', variance, graph.floats([EPSILON]))));
  return op('Add', op('Mul', centred, scale), styled('Slice_1'));
}
