import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/molecules/QueryView';
import { QuotationText } from '../../components/molecules/QuotationText';
import { Screen } from '../../components/organisms/Screen';
import type { VerseKey } from '../../features/quran/verses';
import { useQuotation } from '../../hooks/useQuotation';
import { usePositionStore } from '../../store/positionStore';

export type ReaderParams = VerseKey | { page: number } | { groupId: string; unitId: string };

export function ReaderScreen({ route }: StaticScreenProps<ReaderParams | undefined>): ReactElement {
  const position = usePositionStore();
  const { surah, verse } = route.params && 'verse' in route.params ? route.params : position;
  const query = useQuotation({ surah, firstVerse: verse, lastVerse: verse });
  return (
    <Screen header={{}}>
      <QueryView query={query} skeletonHeights={[220]}>
        {quotation => <QuotationText quotation={quotation} />}
      </QueryView>
    </Screen>
  );
}
