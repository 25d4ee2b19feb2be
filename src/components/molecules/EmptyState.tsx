import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { JUZ_COUNT } from '../../features/quran/juzPages';
import { spacing } from '../../theme/spacing';
import { AppText } from '../atoms/AppText';
import { Button, type ButtonProps } from '../atoms/Button';
import { Column } from '../atoms/Column';
import { IconBadge } from '../atoms/IconBadge';
import { SegmentRing, type RingSegment } from '../atoms/SegmentRing';

type Props = { icon: LucideIcon; title?: string; message: string; action?: ButtonProps };

const DRAWING: RingSegment[] = Array.from({ length: JUZ_COUNT }, (_, index) => ({
  fraction: index < 5 ? 1 : 0,
  isTaken: index < 9,
}));

/** A drawing, a sentence and an action, in place of content that is absent. */
export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <Column gap="md" style={styles.state}>
      <SegmentRing size={132} segments={DRAWING}>
        <IconBadge icon={icon} size={80} />
      </SegmentRing>
      <Column gap="xs" style={styles.text}>
        {!!title && (
          <AppText role="heading" variant="title" color="brand" isCentered>
            {title}
          </AppText>
        )}
        <AppText color="textMuted" maxScale={1.6} isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200 },
});
