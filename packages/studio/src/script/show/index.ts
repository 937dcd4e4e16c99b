import { type Line, PUBLIC_SCOPE, type Segment } from '../../types.ts';
import type { Show, ShowPlan } from '../types.ts';

export function composeShow({ tellings, cast }: ShowPlan): Show {
  const link = (text: string, scope = PUBLIC_SCOPE): Line => ({
    voice: cast.host,
    text,
    gap: 'story',
    source: null,
    scope,
  });
  const stories = tellings.map(({ story, script, depth, scope }): Segment => {
    const facts = script.facts.slice(0, depth).map(
      ({ text, item, evidence }, index): Line => ({
        voice: (index % 2 ? cast.partner : null) ?? cast.host,
        text,
        gap: 'turn',
        source: { itemId: (story.items[item] ?? story.items[0]).id, evidence },
        scope,
      }),
    );
    return {
      kind: 'story',
      title: script.title,
      url: story.items[0].url,
      lines: [link(`From ${story.items[0].sourceTitle}.`, scope), ...facts],
    };
  });
  return {
    title: tellings[0]?.script.title ?? 'A quiet day',
    segments: [
      { kind: 'opening', title: 'Opening', url: null, lines: [link('This is Daybrief.')] },
      ...stories,
      { kind: 'close', title: 'Close', url: null, lines: [link('Thanks for listening.')] },
    ],
  };
}
