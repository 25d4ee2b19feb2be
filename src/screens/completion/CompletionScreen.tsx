import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../../components/atoms/Deferred';
import { HeroBackground } from '../../components/atoms/HeroBackground';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { AppError } from '../../features/errors/AppError';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '../../theme/spacing';
import { ClosingPrayerCard } from './ClosingPrayerCard';
import { CompletionSummary } from './CompletionSummary';
import { NextRoundButton } from './NextRoundButton';

export function CompletionScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const query = useGroupWithUnits(route.params.groupId);
  // The stored copy can be from before the completion.
  const data = query.data?.group.status === 'completed' ? query.data : undefined;
  const error = useIsOnline() ? query.error : new AppError('offline');

  if (!data) {
    return (
      <Screen header={{}}>
        <QueryView query={{ ...query, data, error }} skeletonHeights={[320, 180]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <HeroBackground starSize={560} starPosition={{ top: insets.top - 108 }} />
      <Row style={styles.header}>
        <IconButton
          icon={X}
          fill="heroOverlay"
          color="onHero"
          label={t('close')}
          onPress={navigation.goBack}
        />
      </Row>
      <Deferred>
        <ScrollView contentContainerStyle={styles.content}>
          <CompletionSummary {...data} />
          <ClosingPrayerCard group={data.group} />
          <NextRoundButton group={data.group} />
        </ScrollView>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: SCREEN_PADDING,
    paddingTop: spacing.xs,
  },
});
