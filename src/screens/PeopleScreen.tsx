import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { AddPersonSheet } from '../components/people/AddPersonSheet';
import { PeopleList } from '../components/people/PeopleList';
import { Screen } from '../components/Screen';
import { ServerButton } from '../components/ServerButton';
import { TabHeader } from '../components/TabHeader';
import { spacing } from '../config/theme';
import { useDisclosure } from '../hooks/useDisclosure';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { useStackNavigation } from '../navigation/useStackNavigation';
import type { Person } from '../types/api';

export function PeopleScreen() {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const addSheet = useDisclosure();
  const { contentPaddingBottom } = useTabBarLayout();
  const openPerson = useCallback(
    ({ id }: Person) => navigation.navigate('PersonDetail', { personId: id }),
    [navigation],
  );

  return (
    <Screen
      header={
        <TabHeader
          title="People"
          action={
            <IconButton
              isPrimary
              icon="plus"
              label="Add person"
              onPress={addSheet.open}
              isDisabled={!isOnline}
            />
          }
        />
      }
    >
      <View style={styles.body}>
        <PeopleList
          onSelect={openPerson}
          emptyAction={<ServerButton label="Add" icon="plus" onPress={addSheet.open} />}
          marginHorizontal={spacing.screen}
          contentContainerStyle={{ paddingBottom: contentPaddingBottom }}
        />
      </View>
      <AddPersonSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, gap: spacing.md } });
