const BAR_WIDTH = 24;

/** Draws progress on standard error: one live line on a terminal, and a line for each tenth in a log. */
export function createProgress() {
  const { stderr } = process;
  let shown = '';

  function clear(): void {
    if (stderr.isTTY && shown) stderr.write('\r\x1b[K');
  }

  return {
    /** With a `total` of 0 the end is not known, and only the label shows. */
    show(label: string, done = 0, total = 0): void {
      const steps = stderr.isTTY ? 100 : 10;
      const share = total > 0 ? Math.min(1, Math.floor((done / total) * steps) / steps) : undefined;
      const bar =
        share === undefined
          ? ''
          : ` [${'#'.repeat(share * BAR_WIDTH).padEnd(BAR_WIDTH, '-')}] ${Math.round(share * 100)}%`;
      if (label + bar === shown) return;
      clear();
      shown = label + bar;
      stderr.write(stderr.isTTY ? shown : `${shown}\n`);
    },
    /** Prints a line that stays. */
    say(message: string): void {
      clear();
      shown = '';
      stderr.write(`${message}\n`);
    },
  };
}

export type ProgressDisplay = ReturnType<typeof createProgress>;
