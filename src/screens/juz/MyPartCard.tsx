import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { LazyMount } from '../../components/atoms/LazyMount';
import { Row } from '../../components/atoms/Row';
import { PendingChip } from '../../components/molecules/PendingChip';
import type { MyPart } from '../../features/groups/myParts';
import { isWholeJuz } from '../../features/groups/planUnits';
import type { PageChange } from '../../features/groups/unitProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGroupText } from '../../hooks/useGroupText';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { PaceText } from '../group/PaceText';
import { ReadPartButton } from '../reader/ReadPartButton';
import { ListenToPartButton } from '../recitation/ListenToPartButton';
import { PageCounter } from './PageCounter';
import { ReleaseSheet } from './ReleaseSheet';

type Props = MyPart & { onChange: (change: PageChange) => void };

export function MyPartCard({ group, unit, onChange }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  const { getIndexName, getPagesName, getVersesName } = useGroupText();
  const releaseSheet = useDisclosure();
  const isQuran = group.type === 'quran';
  // "Finished" is one tap, and after an accidental one the reader may not remember their page.
  const [previousPagesRead, setPreviousPagesRead] = useState<number | null>(null);
  const undoPagesRead = isQuran ? previousPagesRead : 0;

  function changePages(change: PageChange): void {
    if (unit.status !== 'done') setPreviousPagesRead(unit.pagesRead);
    onChange(change);
  }

  return (
    <Card style={styles.card}>
      <Column>
        <AppText variant="label" color="accent">
          {unit.guestName ?? t('you')}
        </AppText>
        <AppText variant="title">
          {isQuran ? getPagesName(unit) : getIndexName(group.type, unit.index)}
        </AppText>
        {isQuran && !isWholeJuz(unit) && (
          <AppText variant="caption" color="textMuted" maxScale={1.4}>
            {getVersesName(unit)}
          </AppText>
        )}
      </Column>
      {isQuran && <PageCounter unit={unit} onChange={changePages} />}
      {unit.status === 'done' ? (
        // As tall as the button that it replaces, so a repeated tap lands on no other control.
        <Row gap="xs" style={[styles.finished, { backgroundColor: colors.brandSoft }]}>
          <Icon icon={Check} color="onBrandSoft" />
          <AppText
            variant="bodyStrong"
            color="onBrandSoft"
            maxScale={1.3}
            style={styles.finishedText}
          >
            {t('partFinished')}
          </AppText>
        </Row>
      ) : (
        <Button
          size="large"
          label={t(isQuran ? 'addPage' : 'markRead')}
          onPress={() => changePages({ pageDelta: 1 })}
        />
      )}
      {unit.status === 'done' && undoPagesRead !== null && (
        <Button
          variant="plain"
          size="small"
          label={t('undo')}
          onPress={() => onChange({ pagesRead: undoPagesRead })}
        />
      )}
      {isQuran && unit.status !== 'done' && unit.guestName === null && (
        <Column gap="xs">
          <ReadPartButton group={group} unit={unit} variant="tonal" />
          <ListenToPartButton group={group} unit={unit} />
        </Column>
      )}
      {isQuran && <PaceText group={group} units={[unit]} />}
      {unit.status !== 'done' && (
        <>
          <Button variant="plain" size="small" label={t('release')} onPress={releaseSheet.open} />
          <LazyMount isNeeded={releaseSheet.isOpen}>
            <ReleaseSheet unit={unit} sheet={releaseSheet} />
          </LazyMount>
        </>
      )}
      <Row style={styles.pending}>
        <PendingChip unit={unit} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: spacing.md },
  finished: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
  },
  finishedText: { flexShrink: 1 },
  // On the card's edge, so that its appearance moves nothing under the user's finger.
  pending: { position: 'absolute', top: -spacing.sm, end: spacing.md, pointerEvents: 'none' },
});
