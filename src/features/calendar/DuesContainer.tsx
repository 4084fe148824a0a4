import { FlashList } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dueKey } from '../../components/DueRow';
import { Card, layout, useCardStyles } from '../../components/layout';
import { LIST_ROW, restoreReadingOrder } from '../../components/readingOrder';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { useDues } from '../../context/calendar';
import { themedStyles } from '../../design/theme';
import { GUTTER, RADIUS } from '../../design/tokens';
import type { DuePage } from '../../services/calendar';
import type { RowContext } from '../../services/rowContext';
import { usePayBill } from '../payments/usePayBill';
import type { RouteProps } from '../routes';
import { ListedDue } from './ListedDue';
import { TotalFigures } from './TotalFigures';

const FIRST_ROWS = 30;

export function DuesContainer({ route }: RouteProps<'Dues'>): ReactElement {
  const { title, ...query } = route.params;
  const [limit, setLimit] = useState(FIRST_ROWS);
  return (
    <Screen title={title}>
      <Loaded query={useDues(query, limit)}>
        {(page) => <DueList page={page} openOnly={query.openOnly} onLimit={setLimit} />}
      </Loaded>
    </Screen>
  );
}

interface DueListProps {
  page: DuePage & RowContext;
  openOnly: boolean | undefined;
  onLimit: (rows: number) => void;
}

function DueList({ page, openOnly, onLimit }: DueListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { divider } = useCardStyles();
  const frame = useRef<View>(null);
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const pay = usePayBill();
  const { dues, count, totals } = page;
  if (count === 0) {
    return (
      <Scroll>
        <EmptyState icon="check-circle" title={t(openOnly ? 'dues.noneOpen' : 'dues.none')} />
      </Scroll>
    );
  }

  return (
    <View ref={frame} style={[layout.fill, layout.capped]}>
      <FlashList
        data={dues}
        keyExtractor={dueKey}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={
          <Card gap={16} style={styles.totals}>
            {totals.map((total) => (
              <TotalFigures key={total.currency} total={total} openOnly={openOnly} />
            ))}
          </Card>
        }
        onEndReached={dues.length < count ? () => onLimit(dues.length * 2) : undefined}
        onEndReachedThreshold={1}
        onCommitLayoutEffect={() => restoreReadingOrder(frame.current)}
        renderItem={({ item, index }) => (
          <View testID={LIST_ROW} style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
            {index > 0 && <View style={divider} />}
            <ListedDue due={item} context={page} onPay={pay} />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  totals: { marginVertical: GUTTER },
  row: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
