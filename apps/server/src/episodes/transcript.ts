import { type TranscriptLine, VOICES } from '@daybrief/contract';
import { escapeText } from 'entities';

/** One paragraph for each turn, led by the speaker's name. */
export function plainTranscript(lines: TranscriptLine[]): string {
  return lines
    .map(({ voice, text }, index) =>
      lines[index - 1]?.voice === voice ? ` ${text}` : `\n\n${VOICES[voice].name}: ${text}`,
    )
    .join('')
    .trimStart();
}

/** WebVTT, which podcast apps show in time with the audio. */
export function timedTranscript(lines: TranscriptLine[]): string {
  const cues = lines.map(
    ({ voice, text, startSec, endSec }) =>
      `${timestamp(startSec)} --> ${timestamp(endSec)}\n<v ${VOICES[voice].name}>${cueText(text)}`,
  );
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}

/** HH:mm:ss.SSS */
export function timestamp(seconds: number): string {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
}

/** A blank line would end the cue, and markup in it is escaped as in HTML. */
function cueText(text: string): string {
  return escapeText(text.replace(/\s+/g, ' '));
}
