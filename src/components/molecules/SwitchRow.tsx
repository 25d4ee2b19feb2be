import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/radius';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../atoms/Icon';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. It is drawn here because the system's does not follow our direction. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.on,
            { backgroundColor: isOn ? colors.brand : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.background }]}>
            {isOn && <Icon icon={Check} size={15} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.pill, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
