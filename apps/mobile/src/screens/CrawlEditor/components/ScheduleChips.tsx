import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { OptionSheet } from '../../../components/OptionSheet';
import {
  DEFAULT_START_TIME,
  isEditable,
  type Crawl,
} from '../../../domain/crawls/crawl';
import type { CrawlDetails } from '../../../domain/crawls/editing';
import { formatDuration } from '../../../domain/formatting';
import {
  formatRelativeDate,
  formatUkTime,
  getUkDate,
  getUkInstant,
} from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';

const STAY_OPTIONS = [15, 20, 30, 40, 45, 50, 60, 75, 90, 120].map(
  minuteCount => ({
    value: minuteCount,
    label: formatDuration(minuteCount * 60),
  }),
);

interface ScheduleChipsProps {
  crawl: Crawl;
}

export function ScheduleChips({ crawl }: ScheduleChipsProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const { changeCrawl } = useCrawlActions();
  const [overlay, setOverlay] = useState<
    'date' | 'timeMenu' | 'time' | 'stay' | null
  >(null);
  const closeOverlay = () => setOverlay(null);

  const { date, startTime, minutesPerStop } = crawl;
  const dateText = formatRelativeDate(date, 'medium', today);
  const stayText = `${formatDuration(minutesPerStop * 60)} a stop`;
  // An active crawl is timed from the present, so it needs no start time.
  const hasSchedule = startTime !== null || crawl.state === 'active';
  const start = getUkInstant(date, startTime ?? DEFAULT_START_TIME);

  function saveDetails(details: Partial<CrawlDetails>) {
    closeOverlay();
    changeCrawl(crawl.id, { type: 'updateDetails', details });
  }

  if (!isEditable(crawl)) {
    return (
      <View style={styles.summary}>
        <Icon icon={faCalendarDay} size={14} />
        <AppText weight="semiBold" style={styles.summaryText}>
          {startTime === null
            ? dateText
            : `${dateText} · ${startTime} · ${stayText}`}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <ChipRow>
        <Chip
          icon={faCalendarDay}
          label={dateText}
          accessibilityLabel={`Date, ${dateText}`}
          onPress={() => setOverlay('date')}
        />
        {!hasSchedule && (
          <Chip
            icon={faClock}
            label="Add a start time"
            onPress={() => setOverlay('time')}
          />
        )}
        {startTime !== null && (
          <Chip
            icon={faClock}
            label={startTime}
            accessibilityLabel={`Start time, ${startTime}`}
            onPress={() => setOverlay('timeMenu')}
          />
        )}
        {hasSchedule && (
          <Chip label={stayText} onPress={() => setOverlay('stay')} />
        )}
      </ChipRow>
      {overlay === 'date' && (
        <DateTimePicker
          mode="date"
          title="Date"
          value={date < today ? getUkInstant(today) : start}
          minimumDate={getUkInstant(today)}
          onConfirm={value => saveDetails({ date: getUkDate(value) })}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'timeMenu' && (
        <MenuSheet
          title={`Starts at ${startTime}`}
          subtitle="We check each stop against its opening hours."
          items={[
            {
              label: 'Change start time',
              icon: faClock,
              onPress: () => setOverlay('time'),
            },
            {
              label: 'Remove start time',
              icon: faXmark,
              onPress: () => saveDetails({ startTime: null }),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'time' && (
        <DateTimePicker
          mode="time"
          title="Start time"
          value={start}
          onConfirm={value => saveDetails({ startTime: formatUkTime(value) })}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'stay' && (
        <OptionSheet
          title="Time at each stop"
          options={STAY_OPTIONS}
          selectedValue={minutesPerStop}
          onSelect={value => saveDetails({ minutesPerStop: value })}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  summaryText: { flex: 1 },
});
