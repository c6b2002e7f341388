import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMartiniGlass } from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FilterChips } from '../../../components/FilterChips';
import { OptionSheet } from '../../../components/OptionSheet';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../../domain/crawls/crawl';
import { formatCount } from '../../../domain/formatting';
import { PUB_FILTERS } from '../../../domain/pubs/filters';
import { formatUkDateTime, getUkInstant } from '../../../domain/ukTime';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import type { PlanOptions } from '../hooks/useGeneratedCrawl';

const FILTER_OPTIONS = PUB_FILTERS.filter(filter => filter !== 'openNow');
const STOP_COUNT_OPTIONS = Array.from(
  { length: MAX_STOP_COUNT - MIN_STOP_COUNT + 1 },
  (_, index) => ({
    value: MIN_STOP_COUNT + index,
    label: formatCount(MIN_STOP_COUNT + index, 'stop'),
  }),
);

interface PlanOptionChipsProps {
  startName: string;
  options: PlanOptions;
  onChange: (changes: Partial<PlanOptions>) => void;
}

export function PlanOptionChips({
  startName,
  options,
  onChange,
}: PlanOptionChipsProps) {
  const { DateTimePicker } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const [overlay, setOverlay] = useState<'stopCount' | 'time' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const timeText = formatUkDateTime(options.firstArrival, today);

  return (
    <View style={styles.container}>
      <ChipRow>
        <View style={styles.startChip}>
          <Chip
            icon={faLocationDot}
            label={`From ${startName}`}
            onPress={() => navigation.navigate('PlanStart')}
          />
        </View>
        <Chip
          icon={faRoute}
          label={formatCount(options.stopCount, 'stop')}
          accessibilityLabel={`Number of stops, ${options.stopCount}`}
          onPress={() => setOverlay('stopCount')}
        />
        <Chip
          icon={faClock}
          label={timeText}
          accessibilityLabel={`Start time, ${timeText}`}
          onPress={() => setOverlay('time')}
        />
      </ChipRow>
      <ChipRow>
        <FilterChips
          filters={options.filters}
          options={FILTER_OPTIONS}
          onChange={filters => onChange({ filters })}
        />
        <Chip
          role="checkbox"
          icon={faMartiniGlass}
          label="Include bars"
          isSelected={options.includeBars}
          onPress={() => onChange({ includeBars: !options.includeBars })}
        />
      </ChipRow>
      {overlay === 'stopCount' && (
        <OptionSheet
          title="How many stops?"
          options={STOP_COUNT_OPTIONS}
          selectedValue={options.stopCount}
          onSelect={stopCount => onChange({ stopCount })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'time' && (
        <DateTimePicker
          mode="datetime"
          title="Start time"
          value={options.firstArrival}
          minimumDate={getUkInstant(today)}
          onConfirm={firstArrival => {
            closeOverlay();
            onChange({ firstArrival });
          }}
          onCancel={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 6 },
  startChip: { maxWidth: 200 },
});
