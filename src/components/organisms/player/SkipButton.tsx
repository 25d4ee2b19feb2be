import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAdjacentVerse } from '../../../features/recitation/playbackPlan';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import type { IconBadgeProps } from '../../atoms/IconBadge';
import { IconButton } from '../../atoms/IconButton';

type Props = Pick<IconBadgeProps, 'fill' | 'size'> & { step: 1 | -1 };

/** Moves to the next or previous verse. For an emerald background. */
export function SkipButton({ step, ...badgeProps }: Props): ReactElement {
  const { t } = useTranslation('recitation');
  const { playback } = useRecitation();
  const hasTarget = usePlaybackState(({ verse }) => !!verse && !!getAdjacentVerse(verse, step));
  return (
    <IconButton
      {...badgeProps}
      icon={step === 1 ? SkipForward : SkipBack}
      isDirectional
      color="onHero"
      label={t(step === 1 ? 'nextVerse' : 'previousVerse')}
      isDisabled={!hasTarget}
      onPress={() => playback.skipVerse(step)}
    />
  );
}
