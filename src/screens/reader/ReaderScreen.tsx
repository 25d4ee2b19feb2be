import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getPageVerseRange, type VerseKey } from '../../features/quran/verses';
import { isPartParams, type PartParams } from '../../features/reader/partReading';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { OwnReader } from './OwnReader';
import { PartReader } from './part/PartReader';
import { ReaderThemeProvider } from './ReaderThemeProvider';

/** Without parameters, the reader opens at the saved position. */
export type ReaderParams = VerseKey | { page: number } | PartParams;

function renderReader(params: ReaderParams | undefined): ReactElement {
  if (isPartParams(params)) return <PartReader {...params} />;
  if (params && 'verse' in params) return <OwnReader requestedVerse={params} />;
  if (params?.page) return <OwnReader requestedVerse={getPageVerseRange(params.page).first} />;
  return <OwnReader requestedVerse={null} />;
}

export function ReaderScreen({ route }: StaticScreenProps<ReaderParams | undefined>): ReactElement {
  useKeepAwake();
  // Navigating to an open reader replaces its parameters, even with equal ones; the key then restarts it.
  const [visit, setVisit] = useState({ params: route.params, key: 0 });
  if (visit.params !== route.params) setVisit({ params: route.params, key: visit.key + 1 });
  return <ReaderThemeProvider key={visit.key}>{renderReader(route.params)}</ReaderThemeProvider>;
}
