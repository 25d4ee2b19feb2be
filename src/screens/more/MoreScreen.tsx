import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Library from 'lucide-react-native/icons/library';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/atoms/Deferred';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { PageTitle } from '../../components/molecules/PageTitle';
import { Screen } from '../../components/organisms/Screen';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { DownloadsRow } from '../recitation/DownloadsRow';
import { FeatureTile } from './FeatureTile';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { TextSizeRow } from './TextSizeRow';
import { ThemeRow } from './ThemeRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation([
    'settings',
    'common',
    'discover',
    'groups',
    'habits',
    'ramadan',
    'alerts',
    'credits',
  ]);
  const { navigate } = useNavigation();
  const { openLegalPage, openStorePage } = useOpenUrl();
  return (
    <Screen>
      <PageTitle title={t('common:tabMore')} />
      <ProfileCard />
      <Row gap="xs" isWrapping>
        <FeatureTile
          icon={ScrollText}
          title={t('groups:jawshanType')}
          onPress={() => navigate('Jawshan')}
        />
        <FeatureTile icon={Flame} title={t('habits:title')} onPress={() => navigate('Habits')} />
        <FeatureTile
          icon={MoonStar}
          title={t('ramadan:title')}
          onPress={() => navigate('Ramadan')}
        />
      </Row>
      <ListSection title={t('preferences')}>
        <LanguageRow />
        <TextSizeRow />
        <ThemeRow />
        <ListRow icon={Bell} title={t('alerts:title')} onPress={() => navigate('AlertSettings')} />
        <DownloadsRow />
      </ListSection>
      <Deferred>
        <ListSection title={t('help')}>
          <ListRow icon={CirclePlay} title={t('replayTour')} onPress={() => navigate('Tour')} />
          <ListRow
            icon={MessageSquare}
            title={t('feedback')}
            onPress={() => navigate('Feedback')}
          />
          <ListRow icon={Star} title={t('rate')} onPress={openStorePage} />
        </ListSection>
        <ListSection title={t('about')}>
          <ListRow icon={Library} title={t('credits:title')} onPress={() => navigate('Credits')} />
          <ListRow
            icon={ShieldCheck}
            title={t('privacy')}
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow icon={FileText} title={t('terms')} onPress={() => openLegalPage('terms')} />
        </ListSection>
        <ListSection title={t('account')}>
          <ListRow
            icon={Ban}
            title={t('discover:blockedUsers')}
            onPress={() => navigate('BlockedUsers')}
          />
          <SignOutRow />
          <ListRow
            icon={Trash}
            title={t('deleteAccount')}
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </ListSection>
      </Deferred>
    </Screen>
  );
}
