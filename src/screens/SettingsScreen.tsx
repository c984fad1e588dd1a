import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { IconBadge } from '../components/IconBadge';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { DeleteAccountRow } from '../components/settings/DeleteAccountRow';
import { SettingsRow } from '../components/settings/SettingsRow';
import { WinkToggleRow } from '../components/settings/WinkToggleRow';
import { TabHeader } from '../components/TabHeader';
import { spacing } from '../config/theme';
import { useAccount } from '../hooks/useAccount';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { signOut } from '../store/sessionThunks';
import { formatCount } from '../utils/formatCount';

export function SettingsScreen() {
  const { email, thresholds } = useAccount();
  const stats = useStoreSelector(state => state.people.stats);
  const dispatch = useStoreDispatch();
  const { contentPaddingBottom } = useTabBarLayout();
  const countSummary = stats
    ? `${formatCount(stats.personCount, 'person', 'people')} · ${formatCount(stats.faceCount, 'face')}`
    : undefined;

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScrollContent
        contentContainerStyle={[styles.content, { paddingBottom: contentPaddingBottom }]}
      >
        <ListRow title={email} subtitle={countSummary} leading={<IconBadge name="user" />} />
        <AppText role="heading" variant="label" tone="tertiary" style={styles.sectionTitle}>
          Checks
        </AppText>
        <WinkToggleRow />
        <SettingsRow
          icon="lock"
          title="Match threshold"
          subtitle="Largest distance for a match"
          trailing={
            <AppText variant="bodyStrong" isTabular>
              {thresholds.maxMatchDistance.toFixed(2)}
            </AppText>
          }
        />
        <AppText role="heading" variant="label" tone="tertiary" style={styles.sectionTitle}>
          Account
        </AppText>
        <SettingsRow icon="log-out" title="Sign out" onPress={() => dispatch(signOut())} />
        <DeleteAccountRow />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  sectionTitle: { marginTop: spacing.md },
});
