import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../theme/useTheme';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { displayName, email } = useProfile();
  return (
    <HeroCard>
      <Row>
        {!isLargeText && <Avatar name={displayName} size={56} />}
        <Column isFlexible>
          <AppText variant="title" color="onHero">
            {displayName}
          </AppText>
          <AppText
            variant="caption"
            color="onHeroMuted"
            maxScale={1.2}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email}
          </AppText>
        </Column>
        <IconButton
          icon={Pencil}
          fill="heroOverlay"
          color="onHero"
          label={t('editName')}
          onPress={() => navigation.navigate('EditName')}
        />
      </Row>
    </HeroCard>
  );
}
