import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { Chip } from '../../../components/Chip';
import { SkeletonList } from '../../../components/SkeletonList';
import { formatCount, formatDistance } from '../../../domain/formatting';
import { substituteOutdoorSeating } from '../../../domain/pubs/filters';
import { getWiderRadiusM } from '../../../domain/pubs/nearby';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { NearbyPubs } from '../../../hooks/useNearbyPubs';
import { useSettings } from '../../../hooks/useSettings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  filtersChanged,
  radiusChosen,
  selectDiscover,
} from '../../../store/pubs/discoverSlice';
import { ListMessage } from './ListMessage';

interface ListFooterProps {
  nearby: NearbyPubs;
  radiusM: number;
  onRefresh: () => void;
}

function describeUnknownCount(unknownCount: number): string {
  return unknownCount === 0
    ? "We've checked every pub in this area."
    : `${formatCount(unknownCount, 'pub')} left out because these details are unknown.`;
}

/** Explains an empty or filtered list and offers the next step. */
export function ListFooter({ nearby, radiusM, onRefresh }: ListFooterProps) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { distanceUnit } = useSettings().settings;
  const { filters } = useAppSelector(selectDiscover);
  const isEmpty = nearby.pubs.length === 0;

  if (nearby.status === 'loading') {
    return <SkeletonList />;
  }
  if (nearby.status === 'unavailable') {
    return isOnline ? (
      <ListMessage
        icon={faTriangleExclamation}
        tone="warning"
        title="Couldn't load pubs"
        hint="None are saved for this area yet."
      >
        <Chip label="Try again" onPress={onRefresh} />
      </ListMessage>
    ) : (
      <ListMessage
        icon={faWifi}
        tone="neutral"
        title="Nothing saved for this area"
        hint="Its pubs will load as soon as you're back online."
      />
    );
  }

  const widerRadiusM = getWiderRadiusM(radiusM);
  const widenChip = widerRadiusM !== null && (
    <Chip
      label={`Widen to ${formatDistance(widerRadiusM, distanceUnit)}`}
      onPress={() => dispatch(radiusChosen(widerRadiusM))}
    />
  );
  if (filters.length === 0) {
    return (
      isEmpty && (
        <ListMessage
          icon={faBeerMugEmpty}
          title="No pubs found, try a wider area"
          hint={`We don't know of any within ${formatDistance(radiusM, distanceUnit)}.`}
        >
          {widenChip}
        </ListMessage>
      )
    );
  }
  const outdoorFilters = substituteOutdoorSeating(filters);
  return (
    <ListMessage
      icon={faFilter}
      title={isEmpty ? 'No pubs match' : 'Looking for more?'}
      hint={describeUnknownCount(nearby.unknownCount)}
    >
      {outdoorFilters && (
        <Chip
          label="Try outdoor seating"
          onPress={() => dispatch(filtersChanged(outdoorFilters))}
        />
      )}
      {widenChip}
      <Chip
        label="Clear filters"
        onPress={() => dispatch(filtersChanged([]))}
      />
    </ListMessage>
  );
}
