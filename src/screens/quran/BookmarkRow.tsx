import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { formatVerseKey, type VerseKey } from '../../features/quran/verses';
import { useSetBookmark } from '../../hooks/useSetBookmark';
import { ReferenceRow } from './ReferenceRow';

export function BookmarkRow({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation('quran');
  const setBookmark = useSetBookmark();
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ReferenceRow reference={{ type: 'verse', ...verse }} />
      </Column>
      <IconButton
        icon={BookmarkX}
        label={`${t('removeBookmark')}: ${formatVerseKey(verse)}`}
        onPress={() => setBookmark(verse, false)}
      />
    </Row>
  );
}
