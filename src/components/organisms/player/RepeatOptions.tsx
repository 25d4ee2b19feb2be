import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatVerseKey,
  getVerseAtIndex,
  getVerseIndex,
  VERSE_COUNT,
  type VerseKey,
  type VerseRange,
} from '../../../features/quran/verses';
import { createRepeat, REPEAT_MODES } from '../../../features/recitation/playbackPlan';
import { usePlaybackState, useRecitation } from '../../../hooks/useRecitation';
import { ListSection } from '../../molecules/ListSection';
import { SegmentedControl } from '../../molecules/SegmentedControl';
import { Stepper } from '../../molecules/Stepper';

const MODE_LABEL_KEYS = { off: 'repeatOff', verse: 'repeatVerse', range: 'repeatRange' } as const;

function RangeSteppers({ first, last }: VerseRange): ReactElement {
  const { t } = useTranslation('recitation');
  const { playback } = useRecitation();
  const setRange = (range: VerseRange): void => playback.setRepeat({ mode: 'range', range });
  return (
    <ListSection>
      <Stepper
        label={t('rangeFirst')}
        value={getVerseIndex(first)}
        valueText={formatVerseKey(first)}
        min={0}
        max={getVerseIndex(last)}
        onChange={verseIndex => setRange({ first: getVerseAtIndex(verseIndex), last })}
      />
      <Stepper
        label={t('rangeLast')}
        value={getVerseIndex(last)}
        valueText={formatVerseKey(last)}
        min={getVerseIndex(first)}
        max={VERSE_COUNT - 1}
        onChange={verseIndex => setRange({ first, last: getVerseAtIndex(verseIndex) })}
      />
    </ListSection>
  );
}

export function RepeatOptions({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation('recitation');
  const { playback } = useRecitation();
  const repeat = usePlaybackState(state => state.repeat);
  const selection = usePlaybackState(state => state.selection);
  return (
    <>
      <SegmentedControl
        label={t('repeat')}
        options={REPEAT_MODES.map(value => ({ value, label: t(MODE_LABEL_KEYS[value]) }))}
        value={repeat.mode}
        onChange={mode => {
          if (mode !== repeat.mode) playback.setRepeat(createRepeat(mode, verse, selection));
        }}
      />
      {repeat.mode === 'range' && <RangeSteppers {...repeat.range} />}
    </>
  );
}
