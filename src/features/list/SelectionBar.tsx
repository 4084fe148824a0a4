import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { showToast } from '../../components/Toasts';
import { InBar, Txt } from '../../components/Txt';
import { toastProblem, useAction } from '../../components/useAction';
import { useStillOpen } from '../../context/billList';
import { useServices } from '../../context/Services';
import { themedStyles } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import { addDays, LAST_DAY, monthOf, monthSpan } from '../../domain/calendar/days';
import type { Day } from '../../domain/records';
import { loadOpenUntil, type ListRequest } from '../../services/billList';
import { Pill } from './Pill';
import { figuresToPay, useSelectionActions } from './useSelectionActions';

/** The last due day that each shortcut selects. */
const SHORTCUTS = {
  overdue: (today: Day) => addDays(today, -1),
  month: (today: Day) => monthSpan(monthOf(today)).to,
  all: () => LAST_DAY,
};

type Shortcut = keyof typeof SHORTCUTS;

interface SelectionBarProps {
  request: ListRequest;
  selected: ReadonlySet<string>;
  /** Null ends the selecting. */
  onSelect: (ids: ReadonlySet<string> | null) => void;
}

export function SelectionBar({ request, selected, onSelect }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ports, today } = useServices();
  const ids = [...selected];
  const bills = useStillOpen(ids).data ?? [];
  const { pay, skip } = useSelectionActions(ids, () => onSelect(null));
  const loading = useAction(toastProblem);

  async function select(shortcut: Shortcut): Promise<void> {
    const open = await loadOpenUntil(ports, request, SHORTCUTS[shortcut](today), today);
    // What autopay is about to take would be paid twice.
    const rows = shortcut === 'all' ? open : open.filter(({ byAutopay }) => !byAutopay);
    if (rows.length === 0) showToast({ text: t(`list.select.nothing.${shortcut}`) });
    else onSelect(new Set(rows.map(({ source }) => source.id)));
  }

  return (
    <View role="region" aria-label={t('list.select.region')} style={styles.bar}>
      <View style={[layout.capped, styles.content]}>
        <InBar>
          <Inline wrap gap={8} style={styles.shortcuts}>
            {(Object.keys(SHORTCUTS) as Shortcut[]).map((shortcut) => (
              <Pill
                key={shortcut}
                label={t(`list.select.shortcuts.${shortcut}`)}
                name={t('list.select.named', { which: t(`list.select.shortcuts.${shortcut}`) })}
                onPress={() => loading.run(() => select(shortcut))}
              />
            ))}
          </Inline>
          <Inline spread gap={8}>
            <View accessible role="status" aria-live="polite" style={styles.total}>
              <Txt variant="caption" color="muted">
                {t('list.select.count', { count: bills.length })}
              </Txt>
              <Inline wrap style={styles.shortcuts}>
                {figuresToPay(bills, today).map((figure) => (
                  <Txt key={figure} variant="figure">
                    {figure}
                  </Txt>
                ))}
              </Inline>
            </View>
            <Inline wrap gap={8} style={[layout.trailing, styles.total]}>
              <Button kind="outlined" label={t('list.select.skip')} disabled={bills.length === 0} onPress={skip} />
              <Button label={t('list.select.pay')} disabled={bills.length === 0} onPress={pay} />
            </Inline>
          </Inline>
        </InBar>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10 },
  shortcuts: { rowGap: 0 },
  total: { maxWidth: '100%' },
}));
