import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Tappable } from '../../components/atoms/Tappable';
import type { UnitStatus } from '../../features/groups/group';
import type { JawshanLine } from '../../features/jawshan/jawshanText';
import { hasMark } from '../../features/preferences/markSet';
import { useJawshanProgressStore } from '../../store/jawshanStore';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { STATUS_COLORS } from '../group/statusColors';
import { useSectionName } from './useSectionName';

type Props = {
  section: number;
  preview: JawshanLine;
  /** The title of the group in which the user holds this section. */
  groupTitle: string | undefined;
  onOpen: (section: number) => void;
};

export function SectionRow({ section, preview, groupTitle, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['jawshan', 'groups']);
  const { colors, language } = useTheme();
  const name = useSectionName()(section);
  const isRead = useJawshanProgressStore(state => hasMark(state, section));
  const partNote = groupTitle && `${t('groups:yourPart')} · ${groupTitle}`;
  const ownStatus: UnitStatus = isRead ? 'done' : 'free';
  const status = groupTitle ? 'taken' : ownStatus;
  const { fill, content } = STATUS_COLORS[status];

  return (
    <Tappable
      aria-label={[name, partNote, status === 'done' && t('read')].filter(Boolean).join(', ')}
      onPress={() => onOpen(section)}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <IconBadge icon={status === 'done' ? Check : BookOpen} fill={fill} color={content} />
      <Column isFlexible>
        {!!partNote && (
          <AppText variant="label" color="accent" numberOfLines={1}>
            {partNote}
          </AppText>
        )}
        <AppText variant="subtitle">{name}</AppText>
        {language === 'ar' ? (
          <AppText variant="title" color="textMuted" numberOfLines={1} style={styles.arabic}>
            {preview.arabic}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {preview.translations[language]}
          </AppText>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  arabic: { fontFamily: ARABIC_FONT.regular, fontWeight: '400', fontSize: 20, lineHeight: 40 },
});
