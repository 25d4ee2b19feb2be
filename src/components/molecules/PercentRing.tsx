import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../atoms/AppText';
import { SegmentRing, type RingSegment } from '../atoms/SegmentRing';

type Props = { percent: number; segments: RingSegment[] };

/** A group's ring with its percent, for a hero card. */
export function PercentRing({ percent, segments }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentRing size={128} segments={segments} isOnHero>
      <AppText variant="headline" color="onHero" maxScale={1}>
        {t('percent', { percent })}
      </AppText>
    </SegmentRing>
  );
}
