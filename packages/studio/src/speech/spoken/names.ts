export const BUILT_IN: Record<string, string> = { 'Xi Jinping': 'Shee Jin-ping' };
