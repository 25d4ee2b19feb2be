import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Button, type ButtonProps } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Banner } from '../../../components/molecules/Banner';
import { FinishGroupSheet } from '../../../components/organisms/FinishGroupSheet';
import type { MyPart } from '../../../features/groups/myParts';
import {
  getPartAction,
  getResumePage,
  isLastLoggedPage,
  type PartAction,
} from '../../../features/reader/partReading';
import type { ReaderMode } from '../../../features/reader/position';
import { useOnPageUndone } from '../../../hooks/useOnPageRead';
import { usePageLogger } from '../../../hooks/usePageLogger';
import { useTheme } from '../../../theme/useTheme';
import { useCountPage } from '../useCountPage';
import type { ReaderCursor } from '../useReaderCursor';
import { PartProgress } from './PartProgress';

type Props = MyPart & { isHolder: boolean; cursor: ReaderCursor; mode: ReaderMode };

/** Fixed, because the mushaf page is typeset again whenever the bar's height changes. */
const ACTION_HEIGHT = 52;

/** The part's progress, and the button that logs the page in view and turns it. */
export function PartBar({ group, unit, isHolder, cursor, mode }: Props): ReactElement {
  const { t } = useTranslation(['quran', 'groups']);
  const { isLargeText } = useTheme();
  const countPage = useCountPage();
  const onPageUndone = useOnPageUndone();
  const { jumpToPage, jumpToVerse } = cursor.controls;
  const { logChange, confirmation } = usePageLogger(changedUnit => {
    for (let index = unit.pagesRead; index < changedUnit.pagesRead; index++) {
      countPage(unit.startPage + index);
    }
    if (changedUnit.pagesRead < unit.pagesRead) onPageUndone(getResumePage(changedUnit));
    if (changedUnit.status !== 'done') jumpToPage(getResumePage(changedUnit));
  });
  if (!isHolder) return <Banner message={t('partLost')} />;

  function getButtonProps(action: PartAction): ButtonProps | null {
    switch (action.type) {
      case 'log':
        return {
          variant: 'accent',
          icon: Check,
          label:
            action.pageCount === 1 ? t('pageRead') : t('pagesRead', { count: action.pageCount }),
          onPress: () => logChange(group, unit, { pageDelta: action.pageCount }),
        };
      case 'nextSurah':
        return { label: t('toNextSurah'), onPress: () => jumpToVerse(action.verse) };
      case 'return':
        return {
          variant: 'tonal',
          label: t('goToPage', { page: action.page }),
          onPress: () => jumpToPage(action.page),
        };
      case 'finished':
        return null;
    }
  }

  const buttonProps = getButtonProps(getPartAction(unit, cursor.verse, mode));
  const canUndo = group.status === 'active' && isLastLoggedPage(unit, cursor.page);
  const isTextBesideProgress = !buttonProps && !isLargeText;

  return (
    <Row gap="xs" style={isLargeText && styles.stacked}>
      <PartProgress group={group} unit={unit} isCompact={canUndo && !isLargeText} />
      <Row gap="xs" style={[styles.actions, isTextBesideProgress && styles.finished]}>
        {canUndo && (
          <IconButton
            icon={Undo2}
            isDirectional
            label={t('groups:undoPage')}
            onPress={() => logChange(group, unit, { pageDelta: -1 })}
          />
        )}
        {buttonProps ? (
          <Button
            {...buttonProps}
            size="small"
            maxScale={isLargeText ? 1.4 : 1.1}
            style={[styles.actions, isLargeText && styles.flexible]}
          />
        ) : (
          <AppText
            variant="captionStrong"
            color="brand"
            numberOfLines={2}
            maxScale={1.2}
            style={styles.flexible}
          >
            {t('groups:partFinished')}
          </AppText>
        )}
      </Row>
      <FinishGroupSheet {...confirmation} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  actions: { height: ACTION_HEIGHT },
  finished: { flex: 2 },
  flexible: { flex: 1 },
});
