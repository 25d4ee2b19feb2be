import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { ItemList } from '../../components/organisms/ItemList';
import { MiniPlayer } from '../../components/organisms/MiniPlayer';
import { Screen } from '../../components/organisms/Screen';
import { SURAH_NUMBERS } from '../../features/quran/verses';
import type { ReciterId } from '../../features/recitation/reciters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDownloadSummary } from '../../hooks/useDownloads';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useSurahSizes } from '../../hooks/useSurahSizes';
import { DeleteDownloadsSheet, type DeletionTarget } from './DeleteDownloadsSheet';
import { ReciterOverview } from './ReciterOverview';
import { SurahDownloadCard } from './SurahDownloadCard';

type Props = StaticScreenProps<{ reciterId: ReciterId }>;

export function ReciterDownloadsScreen({ route }: Props): ReactElement {
  const { reciterId } = route.params;
  const { t } = useTranslation('recitation');
  const { getReciterName } = useRecitationText();
  const sizes = useSurahSizes(reciterId).data;
  const { doneSurahs, pendingSurahs } = useDownloadSummary(reciterId);
  const deletionSheet = useDisclosure();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget>('all');
  // iOS suspends the downloads when the screen locks.
  useKeepAwake(pendingSurahs.length > 0);

  function confirmDeletion(target: DeletionTarget): void {
    setDeletionTarget(target);
    deletionSheet.open();
  }

  const actions = doneSurahs.length > 0 && (
    <IconButton icon={Trash} label={t('deleteAll')} onPress={() => confirmDeletion('all')} />
  );
  return (
    <Screen
      hasOwnScroll
      header={{ title: getReciterName(reciterId), actions }}
      footer={<MiniPlayer />}
    >
      <ItemList
        data={SURAH_NUMBERS}
        keyExtractor={String}
        ListHeaderComponent={<ReciterOverview reciterId={reciterId} />}
        renderItem={({ item: surah }) => (
          <SurahDownloadCard
            reciterId={reciterId}
            surah={surah}
            remoteBytes={sizes?.[surah]}
            onDelete={() => confirmDeletion(surah)}
          />
        )}
      />
      <DeleteDownloadsSheet
        reciterId={reciterId}
        target={deletionTarget}
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
      />
    </Screen>
  );
}
