import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../design/theme';
import type { KindIcon } from '../domain/bill/kinds';
import type { BillTemplate, Category } from '../domain/records';
import { guessKind } from '../i18n/kinds';
import { Icon, type IconName } from './Icon';
import { CategoryTile, Tile, tileStyle } from './Row';

/** A Feather icon or, where it has none, an outline drawn on its 24-point grid. */
const DRAWINGS: Record<KindIcon, IconName | { path: string }> = {
  home: 'home',
  power: 'zap',
  flame: { path: 'M12 2c1 4 7 7 7 13a7 7 0 0 1-14 0c0-2.5 1-4.5 2.5-6 .3 1.8 1 2.7 2 3C9 8 10 4.5 12 2z' },
  water: 'droplet',
  bins: 'trash-2',
  internet: 'wifi',
  phone: 'smartphone',
  car: { path: 'M4 11l2-6h12l2 6M4 11h16l1 2v5H3v-5zM6 18v2M18 18v2M7 14.5h1M16 14.5h1' },
  shield: 'shield',
  card: 'credit-card',
  loan: 'percent',
  tooth: {
    path: 'M12 4.5C8 1.5 4 3.5 4 8c0 3 1.5 4.5 2 8 .4 3 1 5.5 2.3 5.5 2 0 1.2-6.5 3.7-6.5s1.7 6.5 3.7 6.5c1.3 0 1.9-2.5 2.3-5.5.5-3.5 2-5 2-8 0-4.5-4-6.5-8-3.5z',
  },
  health: 'heart',
  child: 'smile',
  school: 'book',
  gym: { path: 'M2.5 10v4M21.5 10v4M5 6h3v12H5zM16 6h3v12h-3zM8 12h8' },
  pet: {
    path: 'M12 12c-3 0-6 4-6 6.5 0 3 4 1.5 6 1.5s6 1.5 6-1.5C18 16 15 12 12 12zM9 4v3M15 4v3M3.5 9l1 2.5M20.5 9l-1 2.5',
  },
  film: 'film',
  tv: 'tv',
  music: 'music',
  cloud: 'cloud',
  news: 'book-open',
  document: 'file-text',
};

export function KindDrawing({ icon, color }: { icon: KindIcon; color: string }): ReactElement {
  const drawing = DRAWINGS[icon];
  if (typeof drawing === 'string') return <Icon name={drawing} color={color} />;
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
      <Path d={drawing.path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}

/** The chosen icon, or else the one that the title suggests, or else the category's, in the category's colour. */
export function BillTile({
  bill,
  category,
}: {
  bill: Pick<BillTemplate, 'title' | 'icon'>;
  category: Category | undefined;
}): ReactElement {
  const palette = usePalette();
  const icon =
    bill.icon !== null && Object.hasOwn(DRAWINGS, bill.icon) ? (bill.icon as KindIcon) : guessKind(bill.title)?.icon;
  if (!icon) return <CategoryTile category={category} />;
  const color = category?.color ?? palette.muted;
  const drawing = DRAWINGS[icon];
  if (typeof drawing === 'string') return <Tile icon={drawing} color={color} />;
  return (
    <View style={tileStyle(color)}>
      <KindDrawing icon={icon} color={color} />
    </View>
  );
}
