/**
 * A convolution by overlap-save: `size` samples go in, and `size - taps + 1` come out.
 *
 * Each product is a band, with a row in each of three tables:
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

/** Winograd's points, which suit a kernel of three taps. More of them would cost too much precision. */
const POINTS = [0, 1, -1, 2, -2, 0.5, -0.5];

export function bandsFor(size: number, taps: number): Bands {
  return size <= POINTS.length + 1 ? winogradBands(size, taps) : fourierBands(size, taps);
}

/** A polynomial's terms, the lowest power first. */
function withRoots([root, ...others]: number[]): number[] {
  if (root === undefined) return [1];
  const terms = withRoots(others);
  return [0, ...terms].map((term, power) => term - root * (terms[power] ?? 0));
}

/** One product a sample: the polynomials are taken at real points and at infinity, not at frequencies. */
function winogradBands(size: number, taps: number): Bands {
  const points = POINTS.slice(0, size - 1);
  const powers = (length: number) => [
    ...points.map((point) => Array.from({ length }, (_, power) => point ** power)),
    Array.from({ length }, (_, power) => Number(power === length - 1)),
  ];
  const lagrange = points.map((point) => {
    const others = points.filter((other) => other !== point);
    const scale = others.reduce((product, other) => product * (point - other), 1);
    return [...withRoots(others), 0].map((term) => term / scale);
  });
  return { forward: [...lagrange, withRoots(points)], kernel: powers(taps), inverse: powers(size - taps + 1) };
}

/**
 * Uses the odd frequencies (2f + 1)π / size, so that none is a special case, and multiplies complex numbers Gauss's
 * way, with three real products and not four.
 */
function fourierBands(size: number, taps: number): Bands {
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

/** Turns weights laid out as [output, input, tap] into [band, output, input]. */
export function kernelSpectrum(weights: Float32Array, kernel: number[][]): Float32Array {
  const spectrum = new Float32Array((kernel.length * weights.length) / (kernel[0]?.length ?? 1));
  let index = 0;
  for (const row of kernel.map((values) => Float64Array.from(values))) {
    for (let first = 0; first < weights.length; first += row.length) {
      let sum = 0;
      for (let tap = 0; tap < row.length; tap++) sum += (row[tap] as number) * (weights[first + tap] as number);
      spectrum[index++] = sum;
    }
  }
  return spectrum;
}
