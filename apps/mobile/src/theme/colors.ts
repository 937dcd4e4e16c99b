import { WEEKDAY_COLORS } from '@daybrief/contract';

export type Scheme = 'light' | 'dark';

const light = {
  page: '#FFFBFE',
  chrome: '#F3EDF7',
  well: '#E7E0EC',
  ink: '#1C1B1F',
  inkSoft: '#49454E',
  accent: '#6200EE',
  accentInk: '#FFFFFF',
  tint: '#EADDFF',
  tintInk: '#21005D',
  notice: '#E8DEF8',
  noticeInk: '#1D192B',
  tabPill: '#E8DEF8',
  edge: '#79747E',
  edgeSoft: '#CAC4D0',
  rule: '#E7E0EC',
  switchOn: '#6200EE',
  switchOff: '#E2E2E6',
  good: '#2E7D32',
  danger: '#BA1A1A',
  dangerWell: '#BA1A1A14',
  offline: '#D32F2F',
  scrim: '#00000073',
  white: '#FFFFFF',
  disc: '#1A1A1A',
  apple: '#000000',
  appleInk: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#1C1B1F',
  chrome: '#211F26',
  well: '#49454E',
  ink: '#E6E1E5',
  inkSoft: '#CAC7D0',
  accent: '#D0BCFF',
  accentInk: '#370B1E',
  tint: '#4F378A',
  tintInk: '#EADDFF',
  notice: '#4A4458',
  noticeInk: '#E8DEF8',
  tabPill: '#4F378A',
  edge: '#938F99',
  edgeSoft: '#49454F',
  rule: '#322E3E',
  switchOn: '#A078FF',
  switchOff: '#38353F',
  good: '#4CAF50',
  danger: '#FFB4AB',
  dangerWell: '#FFB4AB14',
  apple: '#FFFFFF',
  appleInk: '#000000',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** Sunday first, like the artwork colours that they are shades of. */
const PLAYER_COLORS = {
  light: {
    page: ['#F3C7B9', '#C9BCD9', '#BBD3E5', '#B3D6C8', '#ECC1C1', '#E1BBD5', '#B3CCEA'],
    control: ['#AD3611', '#3B1A66', '#165686', '#005F3A', '#9A2727', '#7C175C', '#004593'],
    controlInk: '#FFFFFF',
  },
  dark: {
    page: ['#561B08', '#1E0D33', '#0B2B43', '#00301D', '#4D1414', '#3E0C2E', '#00224A'],
    control: ['#ECA18A', '#A590C0', '#8DB6D4', '#80BBA4', '#E09898', '#CD8EB9', '#80ABDC'],
    controlInk: '#1C1B1F',
  },
} as const;

type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** An episode takes its colours from the weekday of its date, given as YYYY-MM-DD. */
export function episodeColors(date: string, scheme: Scheme) {
  const weekday = new Date(date).getUTCDay() as Weekday;
  const { page, control, controlInk } = PLAYER_COLORS[scheme];
  return { artwork: WEEKDAY_COLORS[weekday], page: page[weekday], control: control[weekday], controlInk };
}

/** One of the artwork colours, always the same for the same name. */
export function colorForName(name: string): string {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return WEEKDAY_COLORS[(sum % WEEKDAY_COLORS.length) as Weekday];
}
