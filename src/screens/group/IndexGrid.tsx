import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupType } from '../../features/groups/group';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { listIndexRanges } from '../../features/groups/planUnits';
import { getInitials } from '../../features/text/getInitials';
import { useGroupText } from '../../hooks/useGroupText';
import { useIsPendingVisible } from '../../hooks/useIsPendingVisible';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { IndexCell } from './IndexCell';

type Props = { type: GroupType; indexes: IndexProgress[]; onOpen: (index: number) => void };

/** The 30 juz or the 100 sections, in five columns, or in three with large text. */
export function IndexGrid({ type, indexes, onOpen }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText, language } = useTheme();
  const { getIndexName } = useGroupText();
  const isPendingVisible = useIsPendingVisible(indexes.some(({ isPending }) => isPending));
  // Translating these for each cell would be most of the cost of a page log.
  const texts = useMemo(
    () => ({
      names: listIndexRanges(type).map(({ index }) => getIndexName(type, index)),
      statuses: { free: t('free'), taken: t('taken'), done: t('done') },
    }),
    [type, getIndexName, t],
  );

  function describeReaders({ isMine, readerNames }: IndexProgress): {
    full: string;
    short: string;
  } {
    const [name = ''] = readerNames;
    if (isMine) return { full: t('you'), short: t('you') };
    const initials = name && getInitials(name, language);
    if (readerNames.length <= 1) return { full: name, short: initials };
    return { full: t('readerCount', { count: readerNames.length }), short: `${initials}+` };
  }

  function renderCell(progress: IndexProgress): ReactElement {
    const { index, status, fraction, isMine } = progress;
    const isPending = isPendingVisible && progress.isPending;
    const readers = describeReaders(progress);
    const phrases = [
      texts.names[index - 1],
      texts.statuses[status],
      readers.full,
      isPending && t('pending'),
    ];
    return (
      <IndexCell
        key={index}
        {...{ index, status, fraction, isMine, isPending, onOpen }}
        label={phrases.filter(Boolean).join(', ')}
        readerText={readers.short}
        width={isLargeText ? '31.5%' : '18.2%'}
      />
    );
  }

  return <View style={styles.grid}>{indexes.map(renderCell)}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
});
