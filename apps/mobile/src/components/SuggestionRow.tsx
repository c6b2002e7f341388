import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../domain/pubs/pub';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface SuggestionRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string | null;
  onPress: () => void;
}

export function SuggestionRow({
  leading,
  title,
  subtitle,
  onPress,
}: SuggestionRowProps) {
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
    >
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== null && (
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <Divider style={styles.divider} />
    </Touchable>
  );
}

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps) {
  return (
    <SuggestionRow
      leading={<IconTile icon={faLocationDot} tone="primary" size={48} />}
      title={place.name}
      subtitle={place.label}
      onPress={() => onPress(place)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  divider: { marginHorizontal: spacing.gutter },
});
