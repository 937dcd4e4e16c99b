/** All audio is mono MPEG-2 Layer III at 64 kbit/s, where every frame has the same size and length. */
export const SAMPLE_RATE = 24_000;
export const FRAME_BYTES = 192;
export const FRAME_SEC = 576 / SAMPLE_RATE;
const BITRATE = 64;
const FRAME_HEADER = [0xff, 0xf3, 0x84, 0xc4];

export const framesIn = (seconds: number): number => Math.round(seconds / FRAME_SEC);

/** A header followed by zeros is a frame with no sound, and borrows no bits from its neighbours. */
export function silence(frames: number): Uint8Array {
  const bytes = new Uint8Array(frames * FRAME_BYTES);
  for (let frame = 0; frame < frames; frame++) bytes.set(FRAME_HEADER, frame * FRAME_BYTES);
  return bytes;
}

let sharedEncoder: ReturnType<typeof import('wasm-media-encoders').createMp3Encoder> | undefined;

/** A stream of its own: it starts with an empty bit reservoir, so it may follow any other. */
export async function encodeMp3(samples: Float32Array): Promise<Uint8Array> {
  sharedEncoder ??= import('wasm-media-encoders').then((encoders) => encoders.createMp3Encoder());
  const encoder = await sharedEncoder;
  encoder.configure({ sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, channels: 1, bitrate: BITRATE });
  // The encoder reuses the memory that it returns.
  const body = encoder.encode([samples]).slice();
  return Buffer.concat([body, encoder.finalize()]);
}
