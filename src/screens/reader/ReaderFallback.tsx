import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Skeleton } from '../../components/atoms/Skeleton';
import { ErrorState } from '../../components/molecules/ErrorState';
import { SCREEN_PADDING } from '../../theme/spacing';

type Props = { query: { error: unknown; refetch: () => unknown } };

/** Fills the reader's body while its text is loading or has failed to load. */
export function ReaderFallback({ query }: Props): ReactElement {
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton heights={[180, 180, 180]} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  content: { padding: SCREEN_PADDING },
});
