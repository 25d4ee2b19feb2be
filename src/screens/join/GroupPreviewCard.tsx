import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { PercentRing } from '../../components/molecules/PercentRing';
import type { GroupPreview } from '../../features/groups/group';
import { listIndexFractions } from '../../features/groups/indexProgress';
import { calculatePercent } from '../../features/groups/unitProgress';
import { isolateDirection } from '../../features/text/isolateDirection';
import { useGroupText } from '../../hooks/useGroupText';
import { useToday } from '../../hooks/useToday';

type Props = { preview: Omit<GroupPreview, 'isMember'>; label: string };

export function GroupPreviewCard({ preview, label }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { getFreeText, getDueText } = useGroupText();
  const today = useToday();
  const isActive = preview.status === 'active';
  return (
    <>
      <HeroCard>
        <Column gap="xs" style={styles.hero}>
          <PercentRing percent={calculatePercent(preview)} segments={listIndexFractions(preview)} />
          <AppText variant="label" color="heroAccent" isCentered>
            {label}
          </AppText>
          <AppText role="heading" variant="headline" color="onHero" isCentered>
            {preview.title}
          </AppText>
          {!!preview.description && (
            <AppText color="onHeroMuted" maxScale={1.5} isCentered>
              {isolateDirection(preview.description)}
            </AppText>
          )}
        </Column>
      </HeroCard>
      <ListSection>
        <ListRow
          icon={BookOpen}
          title={t(`${preview.type}Type`)}
          subtitle={isActive ? getFreeText(preview) : t(`${preview.type}Complete`)}
        />
        <ListRow
          icon={Users}
          title={t('memberCount', { count: preview.memberCount })}
          subtitle={t('createdBy', { name: preview.creatorName })}
        />
        {isActive && preview.dueDate && (
          <ListRow icon={CalendarDays} title={getDueText(preview.dueDate, today)} />
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
