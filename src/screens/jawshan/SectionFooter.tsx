import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import { FINAL_PRAYER_SECTION } from '../../features/jawshan/jawshanText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { useSectionMark } from './useSectionMark';

type Props = {
  section: number;
  groupId: string | undefined;
  isTextMissing: boolean;
  onOpen: (section: number) => void;
};

const BUTTON_SIZE = 56;
/** The footer never scrolls, so its text grows less than the prayer's. */
const MAX_TEXT_SCALE = 1.2;

export function SectionFooter({ section, groupId, isTextMissing, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['jawshan', 'groups']);
  const { colors } = useTheme();
  const { isRead, part, isLoading, setRead, confirmation } = useSectionMark(section, groupId);
  const isOnline = useIsOnline();

  function getNote(): string {
    if (!part) return t('blessing');
    const { title } = part.group;
    if (!isRead) return t('countsFor', { title });
    return isOnline ? t('loggedFor', { title }) : `${t('groups:pending')} · ${title}`;
  }

  return (
    <>
      {(isRead || part) && (
        <Row style={styles.note}>
          <AppText
            aria-live="polite"
            variant="captionStrong"
            color="textMuted"
            numberOfLines={2}
            maxScale={MAX_TEXT_SCALE}
            style={styles.noteText}
          >
            {getNote()}
          </AppText>
          {isRead && (
            <Tappable onPress={() => setRead(false)} style={styles.undo}>
              <AppText variant="bodyStrong" color="accent" maxScale={MAX_TEXT_SCALE}>
                {t('groups:undo')}
              </AppText>
            </Tappable>
          )}
        </Row>
      )}
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          isDirectional
          size={BUTTON_SIZE}
          label={t('previousSection')}
          isDisabled={section === 1}
          onPress={() => onOpen(section - 1)}
        />
        {isRead ? (
          <Row gap="xs" style={[styles.mark, { backgroundColor: colors.brandSoft }]}>
            <Icon icon={Check} color="onBrandSoft" />
            <AppText
              variant="subtitle"
              color="onBrandSoft"
              maxScale={MAX_TEXT_SCALE}
              style={styles.markText}
            >
              {t('read')}
            </AppText>
          </Row>
        ) : (
          <Tappable
            disabled={isLoading || isTextMissing}
            onPress={() => setRead(true)}
            style={[styles.mark, { backgroundColor: colors.brandFill }]}
          >
            <AppText variant="subtitle" color="onBrandFill" isCentered maxScale={MAX_TEXT_SCALE}>
              {t('markRead')}
            </AppText>
          </Tappable>
        )}
        <IconButton
          icon={ChevronRight}
          isDirectional
          size={BUTTON_SIZE}
          fill={isRead ? 'accentFill' : 'section'}
          color={isRead ? 'onAccentFill' : undefined}
          label={t('nextSection')}
          isDisabled={section === FINAL_PRAYER_SECTION}
          onPress={() => onOpen(section + 1)}
        />
      </Row>
      <FinishGroupSheet {...confirmation} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
  undo: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  markText: { flexShrink: 1 },
  mark: {
    flex: 1,
    minHeight: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.hero,
  },
});
