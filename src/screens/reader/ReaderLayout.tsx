import Play from 'lucide-react-native/icons/play';
import Type from 'lucide-react-native/icons/type';
import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { Deferred } from '../../components/atoms/Deferred';
import { IconButton } from '../../components/atoms/IconButton';
import { LazyMount } from '../../components/atoms/LazyMount';
import { MiniPlayer } from '../../components/organisms/MiniPlayer';
import { Screen } from '../../components/organisms/Screen';
import { getJuzOfPage } from '../../features/quran/juzPages';
import { getSurahName } from '../../features/quran/surahs';
import type { ReaderMode } from '../../features/reader/position';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQuranNames } from '../../hooks/useQuranNames';
import { useStartPlayback } from '../../hooks/useStartPlayback';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { MushafReader } from './mushaf/MushafReader';
import { PageBookmarkButton } from './mushaf/PageBookmarkButton';
import { ReaderSettingsSheet } from './settings/ReaderSettingsSheet';
import { TextReader } from './text/TextReader';
import type { ReaderCursor } from './useReaderCursor';
import { VerseSheet, type VerseSelection } from './verse/VerseSheet';

type Props = {
  cursor: ReaderCursor;
  mode: ReaderMode;
  onModeChange: (mode: ReaderMode) => void;
  /** Whether the page counts for the user's own reading once it has been in view long enough. */
  isDwellCounted: boolean;
  partBar?: ReactNode;
};

/** The window width, in points at the normal text size, at which both numbers fit the header. */
const FULL_LOCATION_WIDTH = 360;

export function ReaderLayout(props: Props): ReactElement {
  const { cursor, mode, onModeChange, isDwellCounted, partBar } = props;
  const { t } = useTranslation('quran');
  const { language, fontScale } = useTheme();
  const isHeaderNarrow = useWindowDimensions().width / fontScale < FULL_LOCATION_WIDTH;
  const { getJuzName, getPageName } = useQuranNames();
  const startPlayback = useStartPlayback();
  const settingsSheet = useDisclosure();
  const { isOpen, open, close } = useDisclosure();
  // Outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<VerseSelection | null>(null);
  const selectVerse = useCallback(
    (nextSelection: VerseSelection) => {
      setSelection(nextSelection);
      open();
    },
    [open],
  );
  // A part's mode comes from a store, whose updates are synchronous even in a transition.
  const viewMode = useDeferredValue(mode);
  const viewProps = { cursor, isDwellCounted, onSelect: selectVerse };

  // The more precise number comes first, because a narrow header has room for only one.
  const location =
    mode === 'mushaf'
      ? [getPageName(cursor.page), getJuzName(getJuzOfPage(cursor.page))]
      : [t('verseName', { verse: cursor.verse.verse }), getPageName(cursor.page)];
  const header = {
    title: getSurahName(cursor.verse.surah, language),
    subtitle: isHeaderNarrow ? location[0] : location.join(' · '),
    actions: (
      <>
        {mode === 'mushaf' ? (
          <PageBookmarkButton cursor={cursor} />
        ) : (
          <IconButton
            icon={Play}
            label={t('listen')}
            onPress={() => startPlayback({ first: cursor.verse })}
          />
        )}
        <IconButton icon={Type} label={t('settings')} onPress={settingsSheet.open} />
      </>
    ),
  };

  return (
    <Screen header={header} hasOwnScroll>
      <Column isFlexible>
        <Deferred>
          {viewMode === 'mushaf' ? (
            <MushafReader
              {...viewProps}
              selectedVerse={isOpen ? selection : null}
              isToolbarOptional={partBar !== undefined}
            />
          ) : (
            <TextReader {...viewProps} />
          )}
        </Deferred>
      </Column>
      {partBar !== undefined && <Column style={styles.partBar}>{partBar}</Column>}
      <MiniPlayer style={styles.player} />
      <LazyMount isNeeded={settingsSheet.isOpen}>
        <ReaderSettingsSheet
          isOpen={settingsSheet.isOpen}
          onClose={settingsSheet.close}
          mode={mode}
          onModeChange={onModeChange}
        />
      </LazyMount>
      {selection && (
        <VerseSheet selection={selection} onSelect={setSelection} isOpen={isOpen} onClose={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  partBar: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xxs },
  player: { marginHorizontal: spacing.sm, marginVertical: spacing.xxs },
});
