import type { Mood, Theme } from '../types.ts';

const GRAVE =
  /\b(dead(ly)?|deaths?|die[ds]?|dying|kill\w*|murder\w*|slain|fatal\w*|massacre\w*|genocide|suicide|funerals?|mourn\w*|obituar\w+|passed away|victims?|casualt\w+|wounded|injur\w+|rap(e|ed|es|ist)|abus\w+|assault\w*|tortur\w+|kidnap\w*|hostages?|traffick\w+|shootings?|gunm[ae]n|stabb\w+|bomb(s|ed|ing|ings)?|air ?strikes?|missiles?|(?<!star |trade |price )wars?|miscarriages?|sex(ual\w*| offenders?)|non-consensual|poison\w*|terror\w*|famine|starv\w+|earthquake|wildfires?|avalanche|drown\w+|cancer|overdose|violen\w+|hospitali[sz]ed|missing (after|since|person))\b/i;
const SERIOUS =
  /\b(sabotage|probe|fights?|tariffs?|police|court|judge|on trial|lawsuit|su(ed|es)|arrest\w*|prison|jail\w*|charged|fraud|crim\w+|scandal|alleg\w+|accus\w+|investigat\w+|layoffs?|laid off|job cuts|bankrupt\w*|crisis|protest\w*|sanctions?|military|troops|nuclear|weapons?|election|president|minister|senat\w+|immigra\w+|deport\w+|refugees?|disease|illness|outbreak|recall\w*|flood\w*|storm|fire|crash\w*|attack\w*|threat\w*|breach|hack\w+|racis\w+|poverty|homeless\w*|extinct\w*|endangered|harm\w*|danger\w*|ban(ned|s)?|controvers\w+|shortage|closure|warn\w+)\b/i;

const THEMES: [Theme, RegExp][] = [
  [
    'food',
    /\b(recipes?|restaurants?|chefs?|bak(e|ed|ery|ers?|ing)|cook(s|ed|ing)?|chocolate|cheese|pizza|cakes?|bread|soup|dish(es)?|desserts?|jam|flavou?rs?|pancakes?)\b/gi,
  ],
  [
    'space',
    /\b(astronom\w+|telescopes?|galax(y|ies)|planets?|comets?|asteroids?|NASA|spacecraft|lunar|orbit\w*|eclipse|astronauts?)\b/gi,
  ],
  ['history', /\b(archaeolog\w+|fossils?|dinosaurs?|ancient|medieval|excavat\w+)\b/gi],
  [
    'animals',
    /\b(dogs?|pupp(y|ies)|cats?|kittens?|penguins?|otters?|whales?|dolphins?|birds?|bees?|pandas?|owls?|seals|zoo|wildlife|octopus\w*)\b/gi,
  ],
  [
    'sport',
    /\b(olympics?|championships?|tournament|medals?|league|playoffs?|marathon|athletes?|skiers?|skat\w+|football|tennis|cricket|rugby|scored)\b/gi,
  ],
  ['games', /\b(video games?|gaming|gamers?|Nintendo|PlayStation|Xbox|gameplay|board games?)\b/gi],
  ['screen', /\b(films?|movies?|cinemas?|box office|sitcom|trailer|Oscars?|starring)\b/gi],
  ['music', /\b(albums?|songs?|concerts?|singers?|orchestra|jazz|choir|musicians?)\b/gi],
  ['travel', /\b(hotels?|resorts?|beach(es)?|holidays?|vacations?|travell?ers?|spa|getaway)\b/gi],
];
const LEAST_MENTIONS = 3;

/** `told` is what goes on air. `whole` is the articles themselves: harm anywhere in them rules out a joke. */
export function moodOf(told: string, whole: string): Mood {
  if (GRAVE.test(told)) return 'grave';
  if (SERIOUS.test(told) || GRAVE.test(whole)) return 'serious';
  const opening = told.slice(0, 350);
  const theme = THEMES.find(([, words]) => opening.match(words) && (told.match(words)?.length ?? 0) >= LEAST_MENTIONS);
  return theme?.[0] ?? 'plain';
}
