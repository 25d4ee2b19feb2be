import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { FreePartTools } from './FreePartTools';
import { PartMenuButton } from './PartMenuButton';
import { TakeButton } from './TakeButton';

const MIN_TEXT_WIDTH = 130;

/** A free page range of a juz that has several parts. Its buttons wrap where the text needs the width. */
export const FreePartCard = memo(function FreePartCard({ group, unit }: MyPart): ReactElement {
  const { t } = useTranslation('groups');
  const { fontScale } = useTheme();
  const { getPartName, getPagesName, getVersesName } = useGroupText();
  const hasTools = group.creatorId === useSession().userId || countPages(unit) > 1;

  return (
    <Card fill="section">
      <Row gap="xs" isWrapping>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{t('free')}</AppText>
          <AppText variant="caption" color="textMuted" maxScale={1.6}>
            {`${getPagesName(unit)}\n${getVersesName(unit)}`}
          </AppText>
        </Column>
        <Row gap="xs" isWrapping style={styles.buttons}>
          <TakeButton group={group} unit={unit} size="small" />
          {hasTools && (
            <PartMenuButton partName={getPartName(group.type, unit)}>
              {menu => <FreePartTools group={group} unit={unit} menu={menu} />}
            </PartMenuButton>
          )}
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  // The text takes the spare width of a shared line; the buttons fill a line of their own.
  text: { flexGrow: 100, flexShrink: 1 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
