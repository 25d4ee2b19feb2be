import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import type { Group } from '../../features/groups/group';
import { useSeries } from '../../hooks/useGroups';

/** The group's round number and how many rounds its series has completed. */
export function RoundChip({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groupTools');
  const count = useSeries(group.seriesId).data?.completedRoundCount ?? 0;
  const details = [
    t('round', { number: group.roundNumber }),
    count > 0 && t('completedRounds', { count }),
  ];
  return (
    <Row style={styles.row}>
      <Chip icon={Repeat} label={details.filter(Boolean).join(' · ')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
