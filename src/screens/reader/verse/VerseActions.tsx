import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { Row } from '../../../components/atoms/Row';
import { Tappable } from '../../../components/atoms/Tappable';
import { formatVerseKey, type VerseKey } from '../../../features/quran/verses';
import { isBookmarked } from '../../../features/reader/bookmarks';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useLoadShareText } from '../../../hooks/useQuotation';
import { useServices } from '../../../hooks/useServices';
import { useSetBookmark } from '../../../hooks/useSetBookmark';
import { useStartPlayback } from '../../../hooks/useStartPlayback';
import { useBookmarkStore } from '../../../store/bookmarkStore';
import { showToast } from '../../../store/toastStore';
import { spacing } from '../../../theme/spacing';

type Props = VerseKey & {
  /** Given in a sheet, which must close for the player or a toast to show. Adds visible labels. */
  onCloseSheet?: () => void;
};

type Action = { icon: LucideIcon; label: string; isActive?: boolean; onPress: () => void };

export function VerseActions({ surah, verse, onCloseSheet }: Props): ReactElement {
  const { t } = useTranslation(['quran', 'common']);
  const { clipboard, share } = useServices();
  const startPlayback = useStartPlayback();
  const setBookmark = useSetBookmark();
  const loadShareText = useLoadShareText();
  const showError = useErrorToast();
  const key = { surah, verse };
  const isMarked = useBookmarkStore(bookmarks => isBookmarked(bookmarks, key));
  const isInSheet = onCloseSheet !== undefined;

  function sendText(send: (text: string) => void | Promise<void>): void {
    loadShareText({ surah, firstVerse: verse, lastVerse: verse })
      .then(send)
      .catch(error => {
        onCloseSheet?.();
        showError(error);
      });
  }

  function copyText(text: string): void {
    clipboard.writeText(text);
    onCloseSheet?.();
    showToast(t('common:copied'));
  }

  const actions: Action[] = [
    {
      icon: Play,
      label: t('listen'),
      onPress: () => {
        onCloseSheet?.();
        startPlayback({ first: key });
      },
    },
    {
      icon: isMarked ? BookmarkCheck : Bookmark,
      label: t(isMarked ? 'bookmarked' : 'bookmark'),
      isActive: isMarked,
      onPress: () => setBookmark(key, !isMarked),
    },
    { icon: Copy, label: t('common:copy'), onPress: () => sendText(copyText) },
    { icon: Share2, label: t('common:share'), onPress: () => sendText(share.shareText) },
  ];
  const idleFill = isInSheet ? 'section' : 'transparent';

  return (
    <Row style={styles.actions}>
      {actions.map(({ icon, label, isActive, onPress }, index) => (
        <Tappable
          key={index}
          aria-label={`${label}: ${formatVerseKey(key)}`}
          onPress={onPress}
          style={isInSheet && styles.labelledAction}
        >
          <IconBadge
            icon={icon}
            fill={isActive ? 'accentFill' : idleFill}
            color={isActive ? 'onAccentFill' : 'brand'}
          />
          {isInSheet && (
            <AppText variant="tiny" color="textMuted" maxScale={1.1} isCentered>
              {label}
            </AppText>
          )}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, alignItems: 'flex-start' },
  labelledAction: { flex: 1, alignItems: 'center', gap: spacing.xxs },
});
