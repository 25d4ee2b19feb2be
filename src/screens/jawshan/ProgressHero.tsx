import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { PercentRing } from '../../components/molecules/PercentRing';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { calculatePercent } from '../../features/groups/unitProgress';
import { findNextSection, resetProgress } from '../../features/jawshan/jawshanProgress';
import { FINAL_PRAYER_SECTION, JAWSHAN_SECTIONS } from '../../features/jawshan/jawshanText';
import { hasMark, listMarks } from '../../features/preferences/markSet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useJawshanProgressStore } from '../../store/jawshanStore';
import { useTheme } from '../../theme/useTheme';
import { useSectionName } from './useSectionName';

const COUNTED_SECTIONS = JAWSHAN_SECTIONS.filter(section => section !== FINAL_PRAYER_SECTION);

export function ProgressHero({ onOpen }: { onOpen: (section: number) => void }): ReactElement {
  const { t } = useTranslation(['jawshan', 'groups']);
  const { clock } = useServices();
  const { isLargeText } = useTheme();
  const getSectionName = useSectionName();
  const progress = useJawshanProgressStore();
  const sheet = useDisclosure();
  const nextSection = findNextSection(progress);
  const hasReadSections = listMarks(progress).length > 0;
  const segments = COUNTED_SECTIONS.map(section => ({
    fraction: hasMark(progress, section) ? 1 : 0,
  }));
  const counts = {
    pagesRead: segments.filter(({ fraction }) => fraction === 1).length,
    totalPages: segments.length,
  };

  function startAgain(): void {
    useJawshanProgressStore.setState(resetProgress(progress, clock.now()));
    sheet.close();
  }

  return (
    <HeroCard>
      <Row gap="md" style={isLargeText && styles.stacked}>
        <PercentRing percent={calculatePercent(counts)} segments={segments} />
        <Column isFlexible={!isLargeText}>
          <AppText variant="label" color="heroAccent">
            {t('yourReading')}
          </AppText>
          <AppText variant="title" color="onHero">
            {t('groups:progress', counts)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {nextSection === null ? t('blessing') : t('groups:jawshanRead')}
          </AppText>
        </Column>
      </Row>
      {nextSection !== null && (
        <Button
          variant="accent"
          label={
            hasReadSections || nextSection > 1
              ? t('continueAt', { name: getSectionName(nextSection) })
              : t('startReading')
          }
          onPress={() => onOpen(nextSection)}
        />
      )}
      {hasReadSections && (
        <Button
          variant={nextSection === null ? 'accent' : 'plainOnHero'}
          size={nextSection === null ? 'medium' : 'small'}
          label={t('startAgain')}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        title={t('startAgainTitle')}
        message={t('startAgainMessage')}
        actions={[{ label: t('startAgain'), variant: 'danger', onPress: startAgain }]}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
