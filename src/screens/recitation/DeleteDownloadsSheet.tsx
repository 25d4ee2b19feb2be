import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { getSurahName } from '../../features/quran/surahs';
import { SURAH_NUMBERS } from '../../features/quran/verses';
import type { ReciterId } from '../../features/recitation/reciters';
import { useRecitation } from '../../hooks/useRecitation';
import { useRecitationText } from '../../hooks/useRecitationText';
import { useTheme } from '../../theme/useTheme';

/** A surah's number, or all of the reciter's surahs. */
export type DeletionTarget = number | 'all';

type Props = { reciterId: ReciterId; target: DeletionTarget; isOpen: boolean; onClose: () => void };

export function DeleteDownloadsSheet({ reciterId, target, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation('recitation');
  const { language } = useTheme();
  const { downloadQueue } = useRecitation();
  const reciter = useRecitationText().getReciterName(reciterId);
  const deletion = useMutation({
    mutationFn: () => downloadQueue.remove(reciterId, target === 'all' ? SURAH_NUMBERS : [target]),
    onSuccess: sheetProps.onClose,
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={
        target === 'all'
          ? t('deleteAllTitle')
          : t('deleteSurahTitle', { name: getSurahName(target, language) })
      }
      message={t(target === 'all' ? 'deleteAllMessage' : 'deleteSurahMessage', { reciter })}
      error={deletion.error}
      actions={[
        {
          label: t('delete'),
          variant: 'danger',
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate(),
        },
      ]}
    />
  );
}
