import { readFileSync } from 'node:fs';

export interface Case {
  source: string;
  line: string;
  /** The kind of error planted in the line; null for a faithful rewrite. */
  error: string | null;
}

/** The made-up passages, each with its faithful rewrites and planted errors. */
export function writtenCases(): Case[] {
  const text = readFileSync(new URL('../../../../eval/data/claims.txt', import.meta.url), 'utf8');
  let source = '';
  return text.split(/\r?\n/).flatMap((row): Case[] => {
    if (row.startsWith('> ')) source = row.slice(2);
    const [, error = null, line] = /^(?:\+|- (\w+):) (.+)$/.exec(row) ?? [];
    return line ? [{ source, line, error }] : [];
  });
}
