import { TrueSheet, type SheetDetent } from '@lodev09/react-native-true-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BottomSheetProps } from '../device';
import { IsSheetOpeningContext } from '../sheetOpening';

type Phase = 'hidden' | 'opening' | 'shown' | 'hiding';

const DETENTS: SheetDetent[] = ['auto'];

/**
 * Mounts one native sheet for each opening and unmounts it after its closing animation.
 * `initialDetentIndex` waits for the screen to reach a window and for a closing sheet to finish;
 * `present()` rejects on a screen that is still being pushed.
 */
export function BottomSheet({
  isOpen,
  title,
  backgroundColor,
  cornerRadius,
  scrollRef,
  onClose,
  children,
}: BottomSheetProps): ReactElement | null {
  const sheetRef = useRef<TrueSheet>(null);
  const [phase, setPhase] = useState<Phase>('hidden');
  const isPresented = phase === 'opening' || phase === 'shown';

  useEffect(() => {
    if (isOpen && phase === 'hidden') setPhase('opening');
    if (!isOpen && isPresented) {
      setPhase('hiding');
      void sheetRef.current?.dismiss().finally(() => setPhase('hidden'));
    }
  }, [isOpen, isPresented, phase]);

  // While the sheet is presented, the cause is a drag, a press on the backdrop or Android's back button.
  function handleDidDismiss(): void {
    if (!isPresented) return;
    setPhase('hidden');
    onClose();
  }

  if (phase === 'hidden') return null;

  return (
    <TrueSheet
      ref={sheetRef}
      style={styles.content}
      detents={DETENTS}
      initialDetentIndex={0}
      // The grabber offers to expand and collapse, which a sheet with one height cannot do.
      grabber={false}
      accessibilityOptions={{ paneTitle: title }}
      scrollableRef={scrollRef}
      backgroundColor={backgroundColor}
      // iOS 26 treats `backgroundColor` as a tint on glass; this layer is opaque.
      backgroundStyle={{ backgroundColor }}
      cornerRadius={cornerRadius}
      onDidPresent={() => setPhase(current => (current === 'opening' ? 'shown' : current))}
      onDidDismiss={handleDidDismiss}
    >
      <IsSheetOpeningContext value={phase === 'opening'}>{children}</IsSheetOpeningContext>
    </TrueSheet>
  );
}

// Content taller than the sheet shrinks to it, so that its ScrollView reaches the last row.
const styles = StyleSheet.create({ content: { flexShrink: 1 } });
