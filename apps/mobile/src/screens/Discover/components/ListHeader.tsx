import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDistance } from '../../../domain/formatting';
import { listRadiusOptions } from '../../../domain/pubs/nearby';
import type { NearbyPubs } from '../../../hooks/useNearbyPubs';
import { useSettings } from '../../../hooks/useSettings';
import { useAppDispatch } from '../../../store/hooks';
import { radiusChosen } from '../../../store/pubs/discoverSlice';
import { sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import type { DiscoverArea } from '../hooks/useDiscoverArea';
import { getListTitle, getOriginNote } from '../listSummary';

interface ListHeaderProps {
  discoverArea: DiscoverArea;
  nearby: NearbyPubs;
  onRefresh: () => void;
}

/** Refresh is a button, because pulling the list down lowers the sheet. */
export function ListHeader({
  discoverArea,
  nearby,
  onRefresh,
}: ListHeaderProps) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { distanceUnit } = useSettings().settings;
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const { radiusM } = discoverArea.area;
  const radiusText = formatDistance(radiusM, distanceUnit);
  const originNote = getOriginNote(discoverArea);

  return (
    <>
      <SectionHeader
        title={getListTitle(discoverArea, nearby)}
        style={styles.header}
        trailing={
          <View style={styles.controls}>
            {nearby.isRefreshing ? (
              <ActivityIndicator
                aria-label="Refreshing"
                color={colors.textMuted}
                style={styles.spinner}
              />
            ) : (
              <IconButton
                icon={faRotateRight}
                color="textMuted"
                accessibilityLabel="Refresh pubs"
                onPress={onRefresh}
              />
            )}
            <Chip
              label={radiusText}
              accessibilityLabel={`Search radius, ${radiusText}`}
              trailingIcon={faChevronDown}
              onPress={() => setIsChoosingRadius(true)}
            />
          </View>
        }
      />
      {originNote !== undefined && (
        <AppText variant="metadata" color="textMuted" style={styles.note}>
          {originNote}
        </AppText>
      )}
      {isChoosingRadius && (
        <OptionSheet
          title="Search radius"
          options={listRadiusOptions(distanceUnit)}
          selectedValue={radiusM}
          onSelect={value => dispatch(radiusChosen(value))}
          onClose={() => setIsChoosingRadius(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingHorizontal: spacing.gutter },
  note: {
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  spinner: { width: sizes.touchTarget },
});
