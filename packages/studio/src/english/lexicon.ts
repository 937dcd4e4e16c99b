import { wordSet } from './words.ts';

// Lists of lemmas, by what they do to a claim.

/** Verbs that report speech and add no colour to it, so that one may stand for another. */
export const NEUTRAL_SAYING = wordSet('say tell announce add write explain note state report according');
export const SAYING = new Set([
  ...NEUTRAL_SAYING,
  ...wordSet('warn claim argue insist allege confirm admit acknowledge suggest predict estimate believe recall'),
]);

export const NEGATIONS = wordSet('not no never neither nor without none nobody nothing cannot hardly');
export const HEDGES = wordSet(`
  may might could would should possibly perhaps probably likely unlikely allegedly alleged reportedly apparently apparent
  seemingly supposedly arguably suspected potential potentially possible purportedly purported falsely seem appear look believe`);
/** Before a number, each of these stands for any other. */
export const APPROXIMATIONS = wordSet('about around roughly approximately some estimated estimate');
/** Before a number, these make it a bound. */
export const BOUNDS = wordSet('nearly almost least most up over under more less fewer few than only');
/** These narrow the noun that follows. */
export const LIMITS = wordSet('some many several few former ex deputy acting partial partly mostly another');
export const CONDITIONS = wordSet('if unless whether');
/** Words that make a claim stronger or give it a cause. A line may use one only if its source does. */
export const STRENGTHENERS = wordSet('every always only first because cause will must most again still already all');

export const ACCUSATIONS = wordSet(`
  accuse accusation allege alleged allegedly allegation charge indict guilty convict arrest suspect fraud sue lawsuit
  investigate investigation probe inquiry blame corruption bribe misconduct abuse harassment prosecutor criticize criticise`);
export const GRAVE_HARM = wordSet(`
  die death dead deadly kill murder fatal fatally massacre suicide funeral mourn slain obituary casualty drown rape assault
  abuse kidnap kidnapping hostage torture shooting stab wound injure injury miscarriage victim genocide famine`);
export const HARM = new Set([
  ...GRAVE_HARM,
  ...ACCUSATIONS,
  ...wordSet(`
    war attack bomb missile threat threaten violence crash disaster flood wildfire earthquake storm crisis disease illness
    cancer virus hospital doctor patient drug addiction police prison crime court refugee deport protest layoff poverty`),
]);

export const THIRD_PERSON = wordSet('he she they him her them his their hers theirs');
export const FIRST_PERSON = wordSet('i me my mine myself we us our ours');
export const SECOND_PERSON = wordSet('you your yours yourself');

export const CLAIMING = wordSet('claim accuse allege viral post rumor rumour myth purport circulate assert');
export const VERDICTS = wordSet(`
  false falsely true untrue misleading fake hoax incorrect correct accurate inaccurate unfounded baseless unproven
  unsubstantiated doctored fabricated wrong satire genuine yes`);
