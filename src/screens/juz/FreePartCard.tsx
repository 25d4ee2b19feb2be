import { replaceEqualDeep } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Row';
import type { MyPart } from '../../features/groups/myParts';
import { countPages, type PageRange } from '../../features/groups/unitProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useUnitAction } from '../../hooks/useUnitAction';
import { useTheme } from '../../theme/useTheme';
import { FreePartMenu } from './FreePartMenu';
import { TakeRangeSheet } from './TakeRangeSheet';

/** `freeRange` is a new object on every render of the juz. */
function isDeepEqual(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

type Props = MyPart & { freeRange: PageRange; isOnlyPart: boolean };

/** A juz that is one free part makes Take the screen's main action. */
export const FreePartCard = memo(function FreePartCard({
  group,
  unit,
  freeRange,
  isOnlyPart,
}: Props): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools']);
  const { groups } = useServices();
  const { isLargeText } = useTheme();
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  // A toast, because the winner's snapshot replaces this card before the refusal arrives.
  const take = useUnitAction(groups.takeUnit, { onError: useErrorToast() });
  const rangeSheet = useDisclosure();
  const isCreator = group.creatorId === useSession().userId;
  const canTakeRange = countPages(freeRange) > 1;
  const onTakeSome = canTakeRange && !isOnlyPart ? rangeSheet.open : undefined;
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
        {isCreator || onTakeSome ? (
          <FreePartMenu group={group} unit={unit} onTakeSome={onTakeSome} />
        ) : (
          <IconBadge icon={Plus} fill="track" />
        )}
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('free')}</AppText>
          <AppText variant="caption" color="textMuted">
            {isOnlyPart ? t('freeHint') : `${getPagesName(unit)}\n${getVersesName(unit)}`}
          </AppText>
        </Column>
        {!isStacked && button}
      </Row>
      {isStacked && button}
      {isOnlyPart && canTakeRange && (
        <Button
          variant="plain"
          size="small"
          label={t(group.type === 'quran' ? 'groupTools:takeSomePages' : 'groupTools:takeRun')}
          onPress={rangeSheet.open}
        />
      )}
      <TakeRangeSheet group={group} freeRange={freeRange} sheet={rangeSheet} />
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  button: { minWidth: 76 },
});
