export type Point = readonly [x: number, y: number];
/** A path for a round pen. */
export type Stroke = Point[];

const DIGIT_WIDTH = 60;
const MARK_HEIGHT = 100;
const DIGIT_ADVANCE = 94;
const ARC_STEP_DEGREES = 6;

/** Part of an ellipse. Degrees run clockwise from three o'clock. */
function arc([x, y]: Point, [width, height]: Point, from: number, to: number): Stroke {
  const steps = Math.ceil(Math.abs(to - from) / ARC_STEP_DEGREES);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = ((from + ((to - from) * step) / steps) * Math.PI) / 180;
    return [x + width * Math.cos(angle), y + height * Math.sin(angle)];
  });
}

const SIX: Stroke[] = [
  arc([30, 68], [31, 32], 0, 360),
  [
    [36, 0],
    [3, 52],
  ],
];

/** Drawn by hand, so that a cover needs no font and no rasteriser. */
const DIGITS: Stroke[][] = [
  [arc([30, 50], [32, 50], 0, 360)],
  [
    [
      [12, 18],
      [38, 0],
      [38, 100],
    ],
  ],
  [[...arc([30, 27], [28, 27], 190, 400), [2, 100], [60, 100]]],
  [arc([29, 24], [26, 24], 200, 450), arc([29, 74], [30, 26], -90, 160)],
  [
    [
      [47, 100],
      [47, 0],
      [-2, 74],
      [63, 74],
    ],
  ],
  [[[55, 0], [9, 0], ...arc([28, 68], [31, 32], -138, 150)]],
  SIX,
  [
    [
      [0, 0],
      [60, 0],
      [18, 100],
    ],
  ],
  [arc([30, 23], [26, 23], 0, 360), arc([30, 73], [31, 27], 0, 360)],
  SIX.map((stroke) => stroke.map(([x, y]) => [DIGIT_WIDTH - x, MARK_HEIGHT - y])),
];

/** A number's strokes, centred on the origin. */
export function numberMark(value: number): Stroke[] {
  const digits = [...String(value)].map(Number);
  const width = (digits.length - 1) * DIGIT_ADVANCE + DIGIT_WIDTH;
  return digits.flatMap((digit, place) =>
    (DIGITS[digit] ?? []).map((stroke) =>
      stroke.map(([x, y]): Point => [x + place * DIGIT_ADVANCE - width / 2, y - MARK_HEIGHT / 2]),
    ),
  );
}

/** The show's own mark: a rising sun whose rays are sound waves. */
export const SUNRISE: Stroke[] = [
  ...[4, 14].map((radius) => arc([0, 30], [radius, radius], 180, 360)),
  [
    [-14, 30],
    [14, 30],
  ],
  ...[52, 90].map((radius) => arc([0, 30], [radius, radius], 180, 360)),
  [
    [-90, 66],
    [90, 66],
  ],
];
