import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { GUTTER } from '../../design/tokens';

/** A date with the one thing that can be done to it. */
export function DateRow({
  day,
  caption,
  children,
}: {
  day: string;
  caption?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Inline spread style={styles.row}>
      <Stack gap={0} style={styles.text}>
        <Txt variant="strong">{day}</Txt>
        {caption ? (
          <Txt variant="caption" color="muted">
            {caption}
          </Txt>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 6 },
  text: { flexShrink: 1 },
});
