import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/atoms/Card';
import { Banner } from '../../components/molecules/Banner';
import { HeroCard } from '../../components/molecules/HeroCard';
import {
  FINAL_PRAYER_SECTION,
  isRefrain,
  type JawshanLine,
} from '../../features/jawshan/jawshanText';
import { useTheme } from '../../theme/useTheme';
import { SectionLine } from './SectionLine';

type Props = { section: number; lines: JawshanLine[] };

export function SectionText({ section, lines }: Props): ReactElement {
  const { t } = useTranslation('jawshan');
  const { language } = useTheme();
  const isArabicMissing = lines.some(line => line.arabic === null);
  const invocations = lines.filter((_, index) => !isRefrain(section, index + 1));
  const refrain = lines.find((_, index) => isRefrain(section, index + 1));

  return (
    <>
      {isArabicMissing && <Banner tone="warning" message={t('arabicMissing')} />}
      <Card>
        {invocations.map((line, index) => (
          <SectionLine key={index} line={line} />
        ))}
      </Card>
      {refrain && (
        <HeroCard>
          <SectionLine line={refrain} isOnHero />
        </HeroCard>
      )}
      {section === FINAL_PRAYER_SECTION && <Banner message={t('editionNote')} />}
      {(language !== 'ar' || isArabicMissing) && <Banner message={t('machineMade')} />}
    </>
  );
}
