import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { PendingImagesContext } from './PendingImagesContext';

interface CaptureHostProps {
  /** Called when the children are laid out and their images have loaded. */
  onReady(view: View): void;
  children: ReactNode;
}

/** Renders its children at their full height, behind the opaque sibling that follows it. */
export function CaptureHost({ onReady, children }: CaptureHostProps) {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [pendingImageCount, setPendingImageCount] = useState(0);

  const addPendingImage = useCallback(() => {
    setPendingImageCount(count => count + 1);
    return () => setPendingImageCount(count => count - 1);
  }, []);

  useEffect(() => {
    const view = viewRef.current;
    if (view && isLaidOut && pendingImageCount === 0) {
      // The native views are mounted in the frame after React's commit.
      const frameRequest = requestAnimationFrame(() => onReady(view));
      return () => cancelAnimationFrame(frameRequest);
    }
  }, [isLaidOut, pendingImageCount, onReady]);

  return (
    <View aria-hidden style={styles.host}>
      <View
        ref={viewRef}
        testID="export-card"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={styles.canvas}
      >
        <PendingImagesContext value={addPendingImage}>{children}</PendingImagesContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
  canvas: { padding: spacing.screen, backgroundColor: colors.background },
});
