import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { colors, shadows, sizes, spacing } from '../config/theme';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import type { IconName } from './Icon';
import { InverseContext } from './InverseContext';
import { Notice } from './Notice';

/** Toasts sit below the header, so that they never cover its buttons. */
const HEADER_HEIGHT = spacing.sm + sizes.touchTarget + spacing.md;
const VISIBILITY_MS = 2200;

interface ToastContent {
  text1?: string;
  text2?: string;
}

function ToastCard({ icon, text1 = '', text2 }: ToastContent & { icon: IconName }) {
  const opacity = useEntranceProgress();
  return (
    <Animated.View style={[styles.container, { opacity }]}>
      <InverseContext value>
        <Notice icon={icon} title={text1} advice={text2} style={styles.card} />
      </InverseContext>
    </Animated.View>
  );
}

const toastRenderers = {
  success: ({ text1 }: ToastContent) => <ToastCard icon="circle-check" text1={text1} />,
  error: ({ text1, text2 }: ToastContent) => (
    <ToastCard icon="triangle-alert" text1={text1} text2={text2} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={toastRenderers}
      useModal={false}
      showProgressBar={false}
      duration={VISIBILITY_MS}
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: spacing.screen },
  card: { backgroundColor: colors.primary, boxShadow: shadows.halo },
});
