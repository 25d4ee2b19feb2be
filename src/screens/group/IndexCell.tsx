import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Tappable } from '../../components/atoms/Tappable';
import type { GroupType } from '../../features/groups/group';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { getInitials } from '../../features/text/getInitials';
import { useGroupText } from '../../hooks/useGroupText';
import { useIsPendingVisible } from '../../hooks/useIsPendingVisible';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { STATUS_COLORS } from './statusColors';

/** Only primitives, so that a page log re-renders one cell. */
type Props = Omit<IndexProgress, 'readerNames'> & {
  type: GroupType;
  readerName: string | undefined;
  readerCount: number;
  onOpen: (index: number) => void;
};

export const IndexCell = memo(function IndexCell(props: Props): ReactElement {
  const { type, index, status, fraction, isMine, readerName = '', readerCount } = props;
  const { t } = useTranslation('groups');
  const { colors, language } = useTheme();
  const { getIndexName } = useGroupText();
  const isPendingVisible = useIsPendingVisible(props.isPending);
  const { fill, content } = STATUS_COLORS[status];
  const readers = readerCount > 1 ? t('readerCount', { count: readerCount }) : readerName;
  const initials = getInitials(readerName, language) + (readerCount > 1 ? '+' : '');
  const label = [
    getIndexName(type, index),
    t(status),
    isMine ? t('you') : readers,
    isPendingVisible && t('pending'),
  ];

  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => props.onOpen(index)}
      style={[styles.cell, { backgroundColor: colors[fill] }]}
    >
      {isMine && <View style={[styles.outline, { borderColor: colors.brand }]} />}
      <AppText variant="subtitle" color={content}>
        {index}
      </AppText>
      {status === 'taken' ? (
        <AppText variant="tiny" color={content} numberOfLines={1} maxScale={1.6}>
          {isMine ? t('you') : initials}
        </AppText>
      ) : (
        <Icon icon={status === 'done' ? Check : Plus} color={content} size={16} />
      )}
      {(status === 'taken' || (status === 'free' && readerCount > 0)) && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={fraction}
            color={content}
            trackColor={status === 'taken' ? 'accentTrack' : 'track'}
            height={4}
          />
        </View>
      )}
      {isPendingVisible && (
        <View style={styles.pending}>
          <IconBadge icon={Clock} fill="brand" color="onBrand" size={24} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radius.md,
  },
  outline: { position: 'absolute', inset: -3, borderWidth: 2, borderRadius: radius.md + 3 },
  progress: { width: '55%', marginTop: 2 },
  pending: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
});
