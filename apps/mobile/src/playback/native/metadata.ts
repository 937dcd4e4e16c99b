import type { Track } from '../engine/types.ts';

/** A track as track-player describes it to the system. */
export const metadataOf = ({ title, subtitle, artworkUrl, durationSec }: Track) => ({
  title,
  artist: subtitle,
  artwork: artworkUrl,
  duration: durationSec || undefined,
});
