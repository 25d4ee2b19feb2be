import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Column';

/** Rows on one tonal card, under an optional label. */
export function ListSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Column gap="xs">
      {!!title && (
        <AppText role="heading" variant="label" color="accent" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card fill="section" style={styles.card}>
        {children}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xxs },
  card: { paddingVertical: spacing.xxs, gap: 0 },
});
