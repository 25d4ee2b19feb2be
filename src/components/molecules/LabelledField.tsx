import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';

/** The visible label above a control that carries the same label for screen readers. */
export function LabelledField({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </AppText>
      {children}
    </Column>
  );
}
