export const LIGHT = {
  page: '#FBFAF6',
  card: '#FFFFFF',
  fill: '#EFF5EF',
  primary: '#006C4C',
  primaryTint: '#D7F6E4',
  onPrimary: '#FFFFFF',
  soon: '#A84800',
  soonTint: '#FFF0E2',
  overdue: '#BA1A1A',
  overdueTint: '#FFEDEA',
  text: '#1B1C1A',
  muted: '#626862',
  border: '#DDE3DC',
  /** The edge of a control, which needs 3:1 against the page. */
  outline: '#868D86',
  band: '#006C4C',
  onBand: '#FFFFFF',
  scrim: '#00000080',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#0F1512',
  card: '#161D19',
  fill: '#24322B',
  primary: '#73DDA9',
  primaryTint: '#064E38',
  onPrimary: '#003824',
  soon: '#FFB77C',
  soonTint: '#5D2B00',
  overdue: '#FFB4AB',
  overdueTint: '#5C1512',
  text: '#E2E8E2',
  muted: '#9AA49C',
  border: '#38433C',
  outline: '#68756C',
  band: '#064E38',
  onBand: '#FFFFFF',
  scrim: '#000000A6',
};

/** A meaning with a colour and a tint. */
export type Tone = 'primary' | 'soon' | 'overdue' | 'muted';

export function tintOf(palette: Palette, tone: Tone): string {
  return tone === 'muted' ? palette.fill : palette[`${tone}Tint`];
}

export const GUTTER = 16;
export const TOUCH = 48;
export const RADIUS = { card: 16, control: 12, pill: 999 } as const;
export const CONTENT_WIDTH = 640;
