import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { QuotationText } from '../../components/molecules/QuotationText';
import { Screen } from '../../components/organisms/Screen';
import { CLOSING_PASSAGES, type PassageReference } from '../../features/quran/quotation';
import { useGroup } from '../../hooks/useGroups';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useQuotation } from '../../hooks/useQuotation';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

function PassageCard({ reference }: { reference: PassageReference }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <QueryView query={useQuotation(reference)} skeletonHeights={[220]}>
      {quotation => (
        <Card style={isLargeText && styles.wideCard}>
          <QuotationText quotation={quotation} />
        </Card>
      )}
    </QueryView>
  );
}

/** The text needs no connection; only the group's title comes from the server. */
export function ClosingPrayerScreen({
  route,
}: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation(['quran', 'groups']);
  const group = useGroup(route.params.groupId).data;
  useKeepAwake();
  return (
    <Screen header={{ title: t('groups:closingPrayer'), subtitle: group?.title }}>
      <PageTitle title={t('supplicationTitle')} subtitle={t('supplicationIntro')} />
      {CLOSING_PASSAGES.map((reference, index) => (
        <PassageCard key={index} reference={reference} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideCard: { paddingHorizontal: spacing.xs },
});
