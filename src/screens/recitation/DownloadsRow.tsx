import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { sumBytes } from '../../features/recitation/downloads';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useDownloadStore } from '../../store/downloadStore';

/** The row of the More tab that opens the downloads. */
export function DownloadsRow(): ReactElement {
  const { t } = useTranslation('recitation');
  const { formatSize } = useRecitationText();
  const navigation = useNavigation();
  const bytes = useDownloadStore(state => sumBytes(state.downloads));
  return (
    <ListRow
      icon={HardDriveDownload}
      title={t('downloads')}
      subtitle={bytes > 0 ? t('stored', { size: formatSize(bytes) }) : t('listenOffline')}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
