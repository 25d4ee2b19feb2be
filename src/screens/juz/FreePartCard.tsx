import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Row';
import type { MyPart } from '../../features/groups/myParts';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';
import { useTheme } from '../../theme/useTheme';

/** A juz that is one free part makes Take the screen's main action. */
export function FreePartCard({
  group,
  unit,
  isOnlyPart,
}: MyPart & { isOnlyPart: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const { isLargeText } = useTheme();
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  // A toast, because the winner's snapshot replaces this card before the refusal arrives.
  const take = useUnitAction(groups.takeUnit, { onError: useErrorToast() });
  const isStacked = isOnlyPart || isLargeText;

  const button = (
    <Button
      variant="accent"
      size={isOnlyPart ? 'large' : 'small'}
      label={t('take')}
      accessibleName={t('takePart', { part: getPartName(group.type, unit) })}
      isBusy={take.isPending}
      onPress={() => take.mutate({ groupId: group.id, unitId: unit.id })}
      style={styles.button}
    />
  );

  return (
    <Card fill={isOnlyPart ? 'card' : 'section'}>
      <Row>
        <IconBadge icon={Plus} fill="track" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('free')}</AppText>
          <AppText variant="caption" color="textMuted">
            {isOnlyPart ? t('freeHint') : `${getPagesName(unit)}\n${getVersesName(unit)}`}
          </AppText>
        </Column>
        {!isStacked && button}
      </Row>
      {isStacked && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76 },
});
