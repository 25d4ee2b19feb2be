import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Tappable } from '../../components/atoms/Tappable';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { STATUS_COLORS } from './statusColors';

/** Only primitives, so that a page log re-renders one cell. */
type Props = Pick<IndexProgress, 'index' | 'status' | 'fraction' | 'isMine' | 'isPending'> & {
  /** The name, status and readers, for screen readers. */
  label: string;
  /** "You" or a reader's initials; empty if nobody reads any of it. */
  readerText: string;
  width: DimensionValue;
  onOpen: (index: number) => void;
};

/** The left edge in both directions; Android swaps `borderLeftWidth` in a right-to-left view. */
const CHECK_MARK_EDGES = { ltr: { borderStartWidth: 2 }, rtl: { borderEndWidth: 2 } };

/** The marks are text and a border: a grid of SVG icons is slow to mount. */
export const IndexCell = memo(function IndexCell(props: Props): ReactElement {
  const { index, status, fraction, readerText, width } = props;
  const { colors, direction } = useTheme();
  const { fill, content } = STATUS_COLORS[status];

  return (
    <Tappable
      aria-label={props.label}
      onPress={() => props.onOpen(index)}
      style={[styles.cell, { width, backgroundColor: colors[fill] }]}
    >
      {props.isMine && <View style={[styles.outline, { borderColor: colors.brand }]} />}
      <AppText variant="subtitle" color={content}>
        {index}
      </AppText>
      {status === 'done' ? (
        <View
          style={[styles.checkMark, CHECK_MARK_EDGES[direction], { borderColor: colors[content] }]}
        />
      ) : (
        <AppText
          variant="tiny"
          color={content}
          numberOfLines={1}
          maxScale={1.6}
          style={status === 'free' && styles.plusMark}
        >
          {status === 'free' ? '+' : readerText}
        </AppText>
      )}
      {status !== 'done' && readerText !== '' && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={fraction}
            color={content}
            trackColor={status === 'taken' ? 'accentTrack' : 'track'}
            height={4}
          />
        </View>
      )}
      {props.isPending && (
        <View style={styles.pending}>
          <IconBadge icon={Clock} fill="brand" color="onBrand" size={24} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radius.md,
  },
  outline: { position: 'absolute', inset: -3, borderWidth: 2, borderRadius: radius.md + 3 },
  checkMark: {
    width: 12,
    height: 7,
    marginTop: 3,
    marginBottom: 6,

    borderBottomWidth: 2,
    transform: [{ rotate: '-45deg' }],
  },
  plusMark: { fontSize: 18 },
  progress: { width: '55%', marginTop: 2 },
  pending: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
});
