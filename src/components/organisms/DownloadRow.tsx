import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSurahName } from '../../features/quran/surahs';
import type { DownloadKey } from '../../features/recitation/downloads';
import { useDownload } from '../../hooks/useDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecitation } from '../../hooks/useRecitation';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { IconButton } from '../atoms/IconButton';
import { ProgressBar } from '../atoms/ProgressBar';
import { Row } from '../atoms/Row';

type Props = DownloadKey & {
  title: string;
  leading: ReactNode;
  /** The size on the host, if it is known. */
  remoteBytes?: number;
  /** Asks before it deletes the stored surah. Without it, a stored surah has no button. */
  onDelete?: () => void;
};

function DownloadProgress(): ReactElement {
  const { t } = useTranslation();
  const { progressStore } = useRecitation().downloadQueue;
  const percent = useStore(progressStore, state => Math.floor(state.fraction * 100));
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ProgressBar fraction={percent / 100} height={6} />
      </Column>
      <AppText variant="captionStrong" color="accent" isTabular>
        {t('percent', { percent })}
      </AppText>
    </Row>
  );
}

/** The state of one surah's download, with the action that fits it. */
export function DownloadRow(props: Props): ReactElement {
  const { reciterId, surah, remoteBytes, onDelete } = props;
  const { t } = useTranslation('recitation');
  const { formatSize } = useRecitationText();
  const { downloadQueue } = useRecitation();
  const isOnline = useIsOnline();
  const { language, isLargeText } = useTheme();
  const name = getSurahName(surah, language);
  const download = useDownload({ reciterId, surah });

  const enqueue = (): void => downloadQueue.enqueue(reciterId, [surah]);
  const cancel = (): void => void downloadQueue.remove(reciterId, [surah]);
  const cancelButton = { icon: X, label: t('cancelSurah', { name }), onPress: cancel };
  const { caption, button } = {
    absent: {
      caption: remoteBytes ? formatSize(remoteBytes) : t('notDownloaded'),
      button: { icon: CloudDownload, label: t('downloadSurah', { name }), onPress: enqueue },
    },
    queued: { caption: t(isOnline ? 'queued' : 'waitingForConnection'), button: cancelButton },
    downloading: { caption: null, button: cancelButton },
    done: {
      caption: t('stored', { size: formatSize(download?.bytes ?? 0) }),
      button: onDelete && { icon: Trash, label: t('deleteSurah', { name }), onPress: onDelete },
    },
    failed: {
      caption: t(download?.failure ?? 'network'),
      button: { icon: RotateCw, label: t('retrySurah', { name }), onPress: enqueue },
    },
  }[download?.status ?? 'absent'];

  const status =
    caption === null ? (
      <DownloadProgress />
    ) : (
      <AppText variant="caption" color={download?.failure ? 'danger' : 'textMuted'}>
        {caption}
      </AppText>
    );

  return (
    <Column gap="xxs">
      <Row>
        {props.leading}
        <Column isFlexible>
          <AppText variant="bodyStrong" maxScale={1.4}>
            {props.title}
          </AppText>
          {!isLargeText && status}
        </Column>
        {button && <IconButton {...button} fill="track" />}
      </Row>
      {isLargeText && status}
    </Column>
  );
}
