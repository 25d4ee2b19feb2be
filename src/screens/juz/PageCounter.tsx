import CheckCheck from 'lucide-react-native/icons/check-check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { Sheet } from '../../components/organisms/Sheet';
import { countPages, type PageChange } from '../../features/groups/unitProgress';
import type { DisplayedUnit } from '../../features/pageLog/pendingProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/spacing';
import { PageDots } from './PageDots';
import { PagesReadForm } from './PagesReadForm';

type Props = { unit: DisplayedUnit; onChange: (change: PageChange) => void };

const BUTTON_SIZE = 56;

/** The pages read of the user's part, with undo, a typed number and "finished". */
export function PageCounter({ unit, onChange }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const sheet = useDisclosure();
  const { pagesRead } = unit;
  const count = countPages(unit);

  return (
    <Column gap="sm">
      <Column>
        <Row gap="xs">
          <IconButton
            icon={Minus}
            fill="track"
            size={BUTTON_SIZE}
            label={t('undoPage')}
            isDisabled={pagesRead === 0}
            onPress={() => onChange({ pageDelta: -1 })}
          />
          <Tappable
            aria-label={t('pageProgress', { pagesRead, count })}
            aria-live="polite"
            accessibilityHint={t('typeHint')}
            onPress={sheet.open}
            style={styles.figure}
          >
            <AppText variant="figure" color="brand" isTabular>
              {pagesRead}
            </AppText>
            <AppText variant="title" color="textMuted" maxScale={1.1}>
              {`/\u00a0${count}`}
            </AppText>
          </Tappable>
          <IconButton
            icon={CheckCheck}
            fill="track"
            size={BUTTON_SIZE}
            label={t('finishPart')}
            isDisabled={pagesRead === count}
            onPress={() => onChange({ pagesRead: count })}
          />
        </Row>
        <AppText aria-hidden variant="caption" color="textMuted" maxScale={1.25} isCentered>
          {t('typeHint')}
        </AppText>
      </Column>
      <PageDots unit={unit} />
      <Sheet title={t('pagesRead')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <PagesReadForm
          key={pagesRead}
          pagesRead={pagesRead}
          pageCount={count}
          onSubmit={typedCount => {
            sheet.close();
            onChange({ pagesRead: typedCount });
          }}
        />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
