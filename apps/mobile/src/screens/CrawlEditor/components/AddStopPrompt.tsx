import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  hasEnoughStops,
  isEditable,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
  type Crawl,
} from '../../../domain/crawls/crawl';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface AddStopPromptProps {
  crawl: Crawl;
}

export function AddStopPrompt({ crawl }: AddStopPromptProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openSearch = () =>
    navigation.navigate('AddStop', { crawlId: crawl.id });

  if (!isEditable(crawl)) {
    return null;
  }
  if (crawl.stops.length === 0) {
    return (
      <EmptyState
        icon={faMapLocationDot}
        title="Where are you starting?"
        hint={`Add ${MIN_STOP_COUNT} to ${MAX_STOP_COUNT} pubs and we'll map the walk between them.`}
        action={{ label: 'Add stop', icon: faPlus, onPress: openSearch }}
      />
    );
  }
  if (crawl.stops.length === MAX_STOP_COUNT) {
    return (
      <AppText
        variant="metadata"
        color="textMuted"
        align="center"
        style={styles.limit}
      >
        That's the limit of {MAX_STOP_COUNT} stops
      </AppText>
    );
  }
  return (
    <Touchable
      accessibilityLabel="Add stop"
      onPress={openSearch}
      style={styles.row}
    >
      <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
        <Icon icon={faPlus} size={13} color="primaryText" />
      </View>
      <View style={styles.text}>
        <AppText variant="row" color="primaryText">
          Add stop
        </AppText>
        {!hasEnoughStops(crawl) && (
          <AppText variant="metadata" color="textMuted">
            One more and you can share or start
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  limit: { padding: spacing.gutter },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
