import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import { Banner } from '../../components/molecules/Banner';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { getPartAction, getResumePage, isLastLoggedPage } from '../../features/reader/partReading';
import { useIsPendingVisible } from '../../hooks/useIsPendingVisible';
import { usePageLogger } from '../../hooks/usePageLogger';
import { useTheme } from '../../theme/useTheme';
import { useCountPage } from './useCountPage';
import type { ReaderCursor } from './useReaderCursor';

type Props = MyPart & { isHolder: boolean; cursor: ReaderCursor };

/** The part's progress, and the button that logs the page in view and turns it. */
export function PartBar({ group, unit, isHolder, cursor }: Props): ReactElement {
  const { t } = useTranslation(['quran', 'groups']);
  const { isLargeText } = useTheme();
  const countPage = useCountPage();
  const isPending = useIsPendingVisible(unit.confirmed !== undefined);
  const { logChange, confirmation } = usePageLogger(changedUnit => {
    for (let index = unit.pagesRead; index < changedUnit.pagesRead; index++) {
      countPage(unit.startPage + index);
    }
    if (changedUnit.status !== 'done') cursor.controls.jumpToPage(getResumePage(changedUnit));
  });
  if (!isHolder) return <Banner message={t('partLost')} />;

  const action = getPartAction(unit, cursor.page);
  const totalPages = countPages(unit);
  const progress = t('groups:progress', { pagesRead: unit.pagesRead, totalPages });
  const canUndo = group.status === 'active' && isLastLoggedPage(unit, cursor.page);
  const isFinished = action.type === 'finished';

  return (
    <Row isWrapping={isLargeText} gap="xs" style={styles.bar}>
      <Column gap="xxs" style={isLargeText ? styles.stackedProgress : styles.progress}>
        <Row gap="xxs">
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={isFinished ? 2 : 1}
            maxScale={1.5}
            style={styles.title}
          >
            {isFinished ? t('groups:partFinished') : group.title}
          </AppText>
          <AppText aria-live="polite" variant="captionStrong" maxScale={1.5} isTabular>
            {progress}
          </AppText>
        </Row>
        <ProgressBar fraction={unit.pagesRead / totalPages} />
        {isPending && (
          <AppText variant="tiny" color="accent" numberOfLines={1} maxScale={1.5}>
            {t('groups:pending')}
          </AppText>
        )}
      </Column>
      {canUndo && (
        <IconButton
          icon={Undo2}
          isDirectional
          label={t('groups:undoPage')}
          onPress={() => logChange(group, unit, { pageDelta: -1 })}
        />
      )}
      {action.type === 'log' && (
        <Button
          variant="accent"
          size="small"
          icon={Check}
          label={
            action.pageCount === 1 ? t('pageRead') : t('pagesRead', { count: action.pageCount })
          }
          onPress={() => logChange(group, unit, { pageDelta: action.pageCount })}
          style={isLargeText ? styles.stackedButton : styles.button}
        />
      )}
      {action.type === 'return' && (
        <Button
          variant="tonal"
          size="small"
          label={t('goToPage', { page: action.page })}
          onPress={() => cursor.controls.jumpToPage(action.page)}
          style={isLargeText ? styles.stackedButton : styles.button}
        />
      )}
      <FinishGroupSheet {...confirmation} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Fits the pending line, so that the mushaf page does not resize when it appears.
  bar: { minHeight: 52 },
  progress: { flex: 1 },
  stackedProgress: { width: '100%' },
  title: { flexShrink: 1 },
  button: { minHeight: 52 },
  stackedButton: { flex: 1 },
});
