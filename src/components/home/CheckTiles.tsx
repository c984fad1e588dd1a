import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAccount } from '../../hooks/useAccount';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export function CheckTiles() {
  const { winkEnabled } = useAccount();
  return (
    <>
      <View style={styles.row}>
        <CheckTile isPrimary routeName="Recognize" icon="scan-face" hint="Who’s in a photo?" />
        <CheckTile routeName="Verify" icon="arrow-left-right" hint="Compare two faces" />
      </View>
      <View style={styles.row}>
        <CheckTile routeName="Analyze" icon="chart-bar-decreasing" />
        <CheckTile routeName="Liveness" icon="shield-check" />
        {winkEnabled && <CheckTile routeName="Wink" icon="scan-eye" />}
      </View>
    </>
  );
}

interface CheckTileProps {
  routeName: 'Recognize' | 'Verify' | 'Analyze' | 'Liveness' | 'Wink';
  icon: IconName;
  /** A tile with a hint is large. */
  hint?: string;
  isPrimary?: boolean;
}

function CheckTile({ routeName, icon, hint, isPrimary }: CheckTileProps) {
  const navigation = useStackNavigation();
  const isLarge = hint !== undefined;
  return (
    <PressableSurface
      label={routeName}
      accessibilityHint={hint}
      onPress={() => navigation.navigate(routeName)}
      isInverse={isPrimary}
      style={[cardStyles.card, styles.tile, isLarge && styles.largeTile]}
    >
      <Icon name={icon} size={isLarge ? 30 : 24} />
      <View style={isLarge ? styles.largeTexts : styles.texts}>
        <AppText variant={isLarge ? 'heading' : 'bodyStrong'}>{routeName}</AppText>
        {isLarge && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
  largeTile: { minHeight: 140 },
  // Equal base widths keep a row's tiles equal; larger text exceeds them and wraps the row.
  texts: { minWidth: 72 },
  largeTexts: { minWidth: 124 },
});
