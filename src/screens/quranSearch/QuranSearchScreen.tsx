import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { ErrorState } from '../../components/molecules/ErrorState';
import { SearchField } from '../../components/molecules/SearchField';
import { Screen } from '../../components/organisms/Screen';
import { getFirstVerse, parseQuranReference } from '../../features/quranSearch/parseQuranReference';
import { useContentQuery } from '../../hooks/useContentQuery';
import { loadNameIndex } from '../../services/quranContent';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { SearchResults } from './SearchResults';

export function QuranSearchScreen(): ReactElement {
  const { t } = useTranslation('quranSearch');
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const { data: nameIndex, error, refetch } = useContentQuery(['nameIndex'], loadNameIndex);

  // A name alone is left to the list, because it can also be a word to search for.
  function openOnlyReference(text: string): void {
    const [reference, ...others] = nameIndex ? parseQuranReference(text.trim(), nameIndex) : [];
    if (reference && others.length === 0) navigation.navigate('Reader', getFirstVerse(reference));
  }

  return (
    <Screen header={{ title: t('title') }} hasOwnScroll>
      <Column style={styles.field}>
        <SearchField
          label={t('fieldLabel')}
          value={typedText}
          onChange={setTypedText}
          onSubmit={openOnlyReference}
          autoFocus
        />
      </Column>
      {nameIndex && (
        <SearchResults typedText={typedText} nameIndex={nameIndex} onSearch={setTypedText} />
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
