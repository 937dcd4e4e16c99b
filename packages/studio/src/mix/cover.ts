import { WEEKDAY_COLORS } from '@daybrief/contract';
import { numberMark, type Point, type Stroke, SUNRISE } from './marks.ts';
import { encodePng } from './png.ts';

const SIZE = 1400;
const CENTRE = SIZE / 2;
const DISC_RADIUS = (SIZE * 0.82) / 2;
const DISC_COLOR = '#1A1A1A';
const MARK_COLOR = '#FFFFFF';
const SHOW_COLOR = WEEKDAY_COLORS[1];
const MARK_SCALE = 3.6;
const PEN_RADIUS = 36;

/** There are 217 different covers, of some 30 kB each. */
const covers = new Map<string, Promise<Uint8Array>>();

/** A square PNG: the day of the month on its weekday's colour, or without a date the show's own mark. */
export async function coverArt(date?: string): Promise<Uint8Array> {
  const day = date === undefined ? undefined : new Date(`${date}T00:00Z`);
  const color = day ? WEEKDAY_COLORS[day.getUTCDay()] : SHOW_COLOR;
  if (!color) throw new Error(`"${date}" is not a date`);
  const key = `${color} ${day?.getUTCDate()}`;
  const cover = covers.get(key) ?? encodePng(draw(color, day ? numberMark(day.getUTCDate()) : SUNRISE), SIZE);
  covers.set(key, cover);
  return cover;
}

const rgb = (color: string) => Buffer.from(color.slice(1), 'hex');

function draw(color: string, mark: Stroke[]): Buffer {
  const pixels = Buffer.alloc(SIZE * SIZE * 3, rgb(color));
  paintDisc(pixels, [CENTRE, CENTRE], DISC_RADIUS, rgb(DISC_COLOR));
  const ink = rgb(MARK_COLOR);
  for (const stroke of mark) {
    const points = stroke.map(([x, y]): Point => [CENTRE + x * MARK_SCALE, CENTRE + y * MARK_SCALE]);
    for (const [index, to] of points.entries()) paintLine(pixels, points[index - 1] ?? to, to, ink);
  }
  return pixels;
}

function paintDisc(pixels: Buffer, [centreX, centreY]: Point, radius: number, ink: Buffer): void {
  for (let y = Math.floor(centreY - radius); y <= centreY + radius; y++) {
    const halfChord = (reach: number) => Math.sqrt(Math.max(0, reach ** 2 - (y - centreY) ** 2));
    const solid = Math.floor(halfChord(radius - 1));
    pixels.fill(ink, (y * SIZE + centreX - solid) * 3, (y * SIZE + centreX + solid) * 3);
    for (let offset = solid; offset <= halfChord(radius + 1); offset++) {
      const cover = radius + 0.5 - Math.hypot(offset, y - centreY);
      blend(pixels, centreX - offset, y, ink, cover);
      blend(pixels, centreX + offset, y, ink, cover);
    }
  }
}

function paintLine(pixels: Buffer, [x0, y0]: Point, [x1, y1]: Point, ink: Buffer): void {
  const [dx, dy] = [x1 - x0, y1 - y0];
  const reach = PEN_RADIUS + 1;
  for (let y = Math.floor(Math.min(y0, y1) - reach); y <= Math.max(y0, y1) + reach; y++) {
    for (let x = Math.floor(Math.min(x0, x1) - reach); x <= Math.max(x0, x1) + reach; x++) {
      const along = Math.max(0, Math.min(1, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1)));
      const distance = Math.sqrt((x - x0 - along * dx) ** 2 + (y - y0 - along * dy) ** 2);
      blend(pixels, x, y, ink, PEN_RADIUS + 0.5 - distance);
    }
  }
}

function blend(pixels: Buffer, x: number, y: number, ink: Buffer, cover: number): void {
  if (cover <= 0) return;
  for (let channel = 0; channel < 3; channel++) {
    const at = (y * SIZE + x) * 3 + channel;
    const below = pixels[at] as number;
    pixels[at] = below + ((ink[channel] as number) - below) * Math.min(1, cover);
  }
}
