import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../atoms/Button';
import { Row } from '../atoms/Row';

/** Small buttons that share a row, or stack where their labels do not fit. They default to tonal. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      {buttons.map(button => (
        <Button key={button.label} variant="tonal" size="small" style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
