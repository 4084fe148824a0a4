import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import { Icon, type IconName } from './Icon';
import { layout, Stack } from './layout';
import { Heading, Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <Stack style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: palette.primaryTint }]}>
        <Icon name={icon} color={palette.primary} size={36} />
      </View>
      <Heading style={layout.centered}>{title}</Heading>
      {text ? (
        <Txt color="muted" style={layout.centered}>
          {text}
        </Txt>
      ) : null}
      <Stack gap={8} style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

/** Local reads take milliseconds, so the wait is a blank page: a spinner would only flicker. */
export function Pending(): ReactElement {
  const { t } = useTranslation();
  return <View role="progressbar" aria-label={t('loading')} style={layout.fill} />;
}

/** Shows a query's data. Records that cannot be read lead to the recovery screen, never to figures out of date. */
export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.isError) throw query.error;
  return query.data === undefined ? <Pending /> : children(query.data);
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
  },
  badge: { width: 84, height: 84, borderRadius: 28, alignItems: 'center', justifyContent: 'center', marginBottom: 4 },
  actions: { alignSelf: 'stretch', marginTop: 8 },
});
