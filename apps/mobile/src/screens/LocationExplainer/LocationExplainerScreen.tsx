import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OnboardingScreen } from '../../components/Onboarding/OnboardingScreen';
import { TownIllustration } from '../../components/Onboarding/TownIllustration';
import { useToast } from '../../components/ToastProvider';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch } from '../../store/hooks';
import { requestLocationPermission } from '../../store/pubs/positionSlice';
import { spacing } from '../../theme/metrics';

export function LocationExplainerScreen() {
  const dispatch = useAppDispatch();
  const { updateSettings } = useSettings();
  const showToast = useToast();

  function finishOnboarding() {
    updateSettings({ locationExplained: true }).catch(() =>
      showToast({ message: "Couldn't save that. Try again.", isError: true }),
    );
  }

  async function handleAllow() {
    await dispatch(requestLocationPermission());
    finishOnboarding();
  }

  return (
    <OnboardingScreen illustration={<TownIllustration overlay="position" />}>
      <AppText role="heading" variant="pageTitle">
        Find pubs near you
      </AppText>
      <AppText variant="input" color="textMuted">
        Ginnel uses your location to list the nearest pubs and guide you between
        stops.
      </AppText>
      <View style={styles.privacy}>
        <Icon icon={faLock} color="successText" />
        <AppText variant="small" style={styles.privacyText}>
          It's sent only to look up pubs, routes and Google's map. Our server
          never stores it.
        </AppText>
      </View>
      <Button
        label="Allow location"
        icon={faLocationArrow}
        onPress={handleAllow}
      />
      <Button label="Not now" variant="secondary" onPress={finishOnboarding} />
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  privacyText: { flex: 1 },
});
