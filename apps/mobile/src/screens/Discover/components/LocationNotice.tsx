import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import {
  POSITION_FAILURE_MESSAGES,
  useLocateUser,
  useSystemSettingsAction,
} from '../../../hooks/useLocateUser';
import { usePosition } from '../../../hooks/usePosition';
import { useAppSelector } from '../../../store/hooks';
import { selectDiscover } from '../../../store/pubs/discoverSlice';
import { spacing } from '../../../theme/metrics';

/** Warns when the list is meant to follow the user but their position is old, vague or missing. */
export function LocationNotice() {
  const { chosenCenter } = useAppSelector(selectDiscover);
  const { fix, failure, isStale, isLocating } = usePosition();
  const locateUser = useLocateUser();
  const getSystemSettingsAction = useSystemSettingsAction();

  if (chosenCenter || (isLocating && !fix?.isApproximate)) {
    return null;
  }
  if (isStale) {
    return (
      <Banner
        icon={faClockRotateLeft}
        message="Your location may be out of date."
        action={{ label: 'Refresh', onPress: locateUser }}
        style={styles.banner}
      />
    );
  }
  if (fix?.isApproximate) {
    return (
      <Banner
        icon={faLocationCrosshairs}
        message="Your location is approximate."
        action={getSystemSettingsAction('blocked')}
        style={styles.banner}
      />
    );
  }
  // A user who refused location and picked a town needs no reminder.
  if (
    fix ||
    failure === null ||
    failure === 'denied' ||
    failure === 'blocked'
  ) {
    return null;
  }
  return (
    <Banner
      icon={faLocationCrosshairs}
      tone="warning"
      message={POSITION_FAILURE_MESSAGES[failure]}
      action={
        getSystemSettingsAction(failure) ?? {
          label: 'Try again',
          onPress: locateUser,
        }
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
