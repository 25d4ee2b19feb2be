import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { direction: 'ltr' | 'rtl' };

/** Lays out its children in `direction`, whatever the direction of the interface. */
export function DirectionView({ direction, style, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} style={[style, { direction }]} />;
}
