export function cleanText(blocks: string[], title: string): string {
  return blocks.filter((block) => block !== title).join('\n\n');
}
