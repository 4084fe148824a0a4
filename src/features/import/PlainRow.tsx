import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout';
import { GUTTER } from '../../design/tokens';

export function PlainRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap={4} style={styles.row}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
