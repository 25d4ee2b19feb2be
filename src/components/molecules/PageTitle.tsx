import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

type Props = { title: string; subtitle?: string; actions?: ReactNode };

/** The large heading at the top of a screen's content. */
export function PageTitle({ title, subtitle, actions }: Props): ReactElement {
  return (
    <Column gap="xxs">
      <Row gap="xs" style={styles.row}>
        <AppText role="heading" variant="headline" color="brand" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </Row>
      {!!subtitle && (
        <AppText color="textMuted" maxScale={1.5}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  title: { flex: 1, alignSelf: 'center' },
});
