import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '../../components/ErrorState';
import { useTheme } from '../../theme/ThemeContext';

const TEXT_BY_CAUSE = {
  storageFailed: {
    title: "Couldn't open your saved data",
    hint: 'Nothing has been deleted. Check that your phone has some free space.',
  },
  newerVersion: {
    title: 'Ginnel needs updating',
    hint: 'Your data was saved by a newer version. Nothing has been deleted: update the app to open it.',
  },
  renderFailed: {
    title: 'Something went wrong',
    hint: 'Your saved pubs, crawls and drinks are safe. Try again to go back to Discover.',
  },
};

interface AppErrorScreenProps {
  cause: keyof typeof TEXT_BY_CAUSE;
  onRetry: () => void;
}

export function AppErrorScreen({ cause, onRetry }: AppErrorScreenProps) {
  const { colors } = useTheme();

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState {...TEXT_BY_CAUSE[cause]} onRetry={onRetry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
