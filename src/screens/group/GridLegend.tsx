import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Row';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { STATUS_COLORS } from './statusColors';

const ITEMS = [
  { status: 'free', textKey: 'legendFree' },
  { status: 'taken', textKey: 'legendTaken' },
  { status: 'done', textKey: 'legendDone' },
] as const;

export function GridLegend({ indexes }: { indexes: IndexProgress[] }): ReactElement {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {ITEMS.map(({ status, textKey }) => (
        <Row key={status} gap="xs">
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: colors[STATUS_COLORS[status].fill],
                borderColor: status === 'free' ? colors.outline : colors.transparent,
              },
            ]}
          />
          <AppText variant="caption" color="textMuted" maxScale={1.5} style={styles.text}>
            {t(textKey, { total: indexes.filter(index => index.status === status).length })}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  text: { flexShrink: 1 },
  swatch: { width: 13, height: 13, borderRadius: 4, borderWidth: 1 },
});
