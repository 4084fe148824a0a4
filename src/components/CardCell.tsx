import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../design/theme';
import { RADIUS } from '../design/tokens';
import { useCardStyles } from './layout';
import { LIST_ROW } from './readingOrder';

/** One row's slice of a card, for a list that draws only the rows in sight. */
export function CardCell({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { divider } = useCardStyles();
  return (
    <View testID={LIST_ROW} style={[styles.cell, first && styles.first, last && styles.last]}>
      {!first && <View style={divider} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
