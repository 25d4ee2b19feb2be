import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';

export function JawshanCard(): ReactElement {
  const { t } = useTranslation(['home', 'jawshan']);
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon={ScrollText}
        title={t('jawshan:title')}
        subtitle={t('jawshanCaption')}
        onPress={() => navigation.navigate('Jawshan')}
      />
    </ListSection>
  );
}
