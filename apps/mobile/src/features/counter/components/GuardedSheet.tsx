import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components';
import { useCountSession } from '../session/session-context';

interface GuardedSheetProps {
  title: string;
  testID: string;
  /** Disable every button while `isLocked` is true. */
  renderActions: (isLocked: boolean) => ReactNode;
  children: (isLocked: boolean) => ReactNode;
}

const TOUCH_IDLE_MS = 1200;

/**
 * A sheet that opens while the user may still be tapping without looking. It rejects touches until
 * they pause. Mount it only while open: a closing animation would take touches from the tiles.
 */
export function GuardedSheet({ title, testID, renderActions, children }: GuardedSheetProps) {
  const session = useCountSession();
  const [touchCount, setTouchCount] = useState(0);
  const [idleTouchCount, setIdleTouchCount] = useState<number | null>(null);
  const isLocked = idleTouchCount !== touchCount;

  useEffect(() => {
    const timer = setTimeout(() => setIdleTouchCount(touchCount), TOUCH_IDLE_MS);
    return () => clearTimeout(timer);
  }, [touchCount]);

  function rejectTouch() {
    session.rejectInput('tap');
    setTouchCount((previousCount) => previousCount + 1);
  }

  // Each handler runs on touch-down: the first for any touch while the buttons are locked, and
  // the second for a touch that no button has taken. Returning true takes the touch.
  const touchGuard = {
    onStartShouldSetResponderCapture() {
      if (isLocked) rejectTouch();
      return isLocked;
    },
    onStartShouldSetResponder() {
      rejectTouch();
      return false;
    },
  };

  return (
    <View testID="touch-guard" style={StyleSheet.absoluteFill} {...touchGuard}>
      <Sheet
        isVisible
        isInline
        testID={testID}
        title={title}
        onDismiss={rejectTouch}
        actions={renderActions(isLocked)}
      >
        {children(isLocked)}
      </Sheet>
    </View>
  );
}
