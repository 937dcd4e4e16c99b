/**
 * A convolution by overlap-save: `size` samples go in, and `size - taps + 1` come out.
 *
 * It uses the odd frequencies (2f + 1)π / size, so that none is a special case, and multiplies complex numbers
 * Gauss's way, with three real products and not four. Each product is a band, with a row in each of three tables:
 * output[t] = Σ inverse[band][t] · (kernel[band] · weights) · (forward[band] · samples).
 */
export interface Bands {
  forward: number[][];
  kernel: number[][];
  inverse: number[][];
}

/** For each of the three products, how much of the cosine and of the sine each table takes. */
const GAUSS = [
  { forward: [1, 1], kernel: [1, 0], inverse: [1, 1] },
  { forward: [0, 1], kernel: [1, -1], inverse: [-1, 0] },
  { forward: [1, 0], kernel: [1, 1], inverse: [0, -1] },
] as const;

export function bandsFor(size: number, taps: number): Bands {
  const frequencies = Array.from({ length: size / 2 }, (_, index) => ((2 * index + 1) * Math.PI) / size);
  const table = (name: keyof Bands, length: number, scale: number) =>
    frequencies.flatMap((frequency) =>
      GAUSS.map(({ [name]: [cosine, sine] }) =>
        Array.from(
          { length },
          (_, at) => scale * (cosine * Math.cos(frequency * at) + sine * Math.sin(frequency * at)),
        ),
      ),
    );
  return {
    forward: table('forward', size, 1),
    kernel: table('kernel', taps, 1),
    inverse: table('inverse', size - taps + 1, 2 / size),
  };
}

/** Turns weights laid out as [output, input, tap] into [band, input, output]. */
export function kernelSpectrum(weights: Float32Array, channels: number, kernel: number[][]): Float32Array {
  const spectrum = new Float32Array(kernel.length * channels * channels);
  let index = 0;
  for (const row of kernel.map((values) => Float64Array.from(values))) {
    for (let input = 0; input < channels; input++) {
      for (let output = 0; output < channels; output++) {
        const first = (output * channels + input) * row.length;
        let sum = 0;
        for (let tap = 0; tap < row.length; tap++) sum += (row[tap] as number) * (weights[first + tap] as number);
        spectrum[index++] = sum;
      }
    }
  }
  return spectrum;
}
