import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Row';
import { Tappable } from '../atoms/Tappable';

type Props = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Row isWrapping gap="xs" style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color="accent">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
