import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { useSession } from '../../hooks/useSession';
import { useAppSelector } from '../../store/hooks';
import { selectSignOutCause } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';
import { AccountRow } from './components/AccountRow';
import { ClearDataRow } from './components/ClearDataRow';
import { DeleteAccountButton } from './components/DeleteAccountButton';
import { DeletedAccountDialog } from './components/DeletedAccountDialog';
import { ExportRow } from './components/ExportRow';
import { ImportRow } from './components/ImportRow';
import { PreferenceRows } from './components/PreferenceRows';
import { RejectedItemsRow } from './components/RejectedItemsRow';
import { SyncStatusRow } from './components/SyncStatusRow';
import { SyncSwitch } from './components/SyncSwitch';

export function SettingsScreen() {
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const { isSignedIn } = useSession();
  const signOutCause = useAppSelector(selectSignOutCause);

  return (
    <TabScreen title="Settings">
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: tabBarHeight + spacing.gutter },
        ]}
      >
        <RowGroup title="Account">
          <AccountRow />
          {isSignedIn && <SyncStatusRow />}
          <RejectedItemsRow />
        </RowGroup>
        <RowGroup title="Preferences">
          <PreferenceRows />
        </RowGroup>
        <RowGroup title="Privacy and data">
          <SyncSwitch collection="drinks" />
          <SyncSwitch collection="marks" />
          <ExportRow />
          <ImportRow />
          <ClearDataRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            label="About Ginnel"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {isSignedIn && <DeleteAccountButton />}
      </ScrollView>
      {signOutCause === 'accountDeleted' && <DeletedAccountDialog />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
