import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms/IconButton';
import { getPageOfVerse } from '../../../features/quran/verses';
import { listBookmarks } from '../../../features/reader/bookmarks';
import { useSetBookmark } from '../../../hooks/useSetBookmark';
import { useBookmarkStore } from '../../../store/bookmarkStore';
import type { ReaderCursor } from '../useReaderCursor';

/** Bookmarks the verse at the cursor, or removes the page's newest bookmark if it has one. */
export function PageBookmarkButton({ cursor }: { cursor: ReaderCursor }): ReactElement {
  const { t } = useTranslation('quran');
  const setBookmark = useSetBookmark();
  const bookmark = listBookmarks(useBookmarkStore()).find(
    verse => getPageOfVerse(verse) === cursor.page,
  );
  return bookmark ? (
    <IconButton
      icon={BookmarkCheck}
      fill="accentFill"
      color="onAccentFill"
      label={t('removeBookmark')}
      onPress={() => setBookmark(bookmark, false)}
    />
  ) : (
    <IconButton
      icon={Bookmark}
      label={t('bookmark')}
      onPress={() => setBookmark(cursor.verse, true)}
    />
  );
}
