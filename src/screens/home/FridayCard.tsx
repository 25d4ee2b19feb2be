import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { QueryView } from '../../components/molecules/QueryView';
import { QuotationText } from '../../components/molecules/QuotationText';
import { AL_KAHF_SURAH, type FridayMessage } from '../../features/friday/fridayMessages';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLoadShareText, useQuotation } from '../../hooks/useQuotation';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/spacing';

export function FridayCard({ message }: { message: FridayMessage }): ReactElement {
  const { t } = useTranslation(['friday', 'common']);
  const navigation = useNavigation();
  const { share } = useServices();
  const showError = useErrorToast();
  const loadShareText = useLoadShareText();
  const reference = { surah: message.surah, firstVerse: message.verse, lastVerse: message.verse };
  const query = useQuotation(reference);

  async function shareMessage(): Promise<void> {
    const paragraphs = [t('title'), t(message.key), await loadShareText(reference)];
    await share.shareText(paragraphs.join('\n\n'));
  }

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="title" color="accent" maxScale={1.2}>
            {t('title')}
          </AppText>
        </Column>
        <IconButton
          icon={Share2}
          label={t('common:share')}
          onPress={() => shareMessage().catch(showError)}
        />
      </Row>
      <AppText variant="subtitle">{t(message.key)}</AppText>
      <Card fill="background" style={styles.quotation}>
        <QueryView query={query} skeletonHeights={[140]}>
          {quotation => <QuotationText quotation={quotation} />}
        </QueryView>
      </Card>
      <Button
        variant="tonal"
        size="small"
        icon={BookOpen}
        label={t('readKahf')}
        onPress={() => navigation.navigate('Reader', { surah: AL_KAHF_SURAH, verse: 1 })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  quotation: { marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
});
