import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import type { TimetableDay } from '../../features/prayerTimes/prayerDay';
import type { TimetableInput } from '../../features/prayerTimes/timetable';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { usePrayerText } from './usePrayerText';

type Props = { input: TimetableInput; source: TimetableDay['source'] };

/** Names the location and the source of the times; each opens the screen that changes it. */
export function TimetableChips({ input, source }: Props): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { getSourceText } = usePrayerText();
  const { name } = input.location;
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <Tappable
        aria-label={t('changeLocation', { name })}
        onPress={() => navigation.navigate('LocationPicker')}
        style={styles.target}
      >
        <Chip icon={MapPin} label={name} trailingIcon={ChevronDown} />
      </Tappable>
      <Tappable onPress={() => navigation.navigate('PrayerSettings')} style={styles.target}>
        <Chip
          icon={source === 'diyanetTable' ? BadgeCheck : Calculator}
          label={getSourceText(input, source)}
        />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 2,
    justifyContent: 'center',
  },
});
