import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OnboardingScreen } from '../../components/Onboarding/OnboardingScreen';
import { TownIllustration } from '../../components/Onboarding/TownIllustration';
import { spacing } from '../../theme/metrics';

interface AgeGateScreenProps {
  onConfirm: () => void;
}

/** "No" lives in component state only, because nothing may be stored before "Yes". */
export function AgeGateScreen({ onConfirm }: AgeGateScreenProps) {
  const [isBlocked, setIsBlocked] = useState(false);

  if (isBlocked) {
    return (
      <OnboardingScreen illustration={<TownIllustration overlay="none" />}>
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="pageTitle"
        >
          Sorry, it's adults only
        </AppText>
        <AppText variant="input" color="textMuted">
          You must be 18 or over to use Ginnel. We haven't saved anything about
          you.
        </AppText>
        <Button
          label="Go back"
          variant="secondary"
          onPress={() => setIsBlocked(false)}
          style={styles.separated}
        />
      </OnboardingScreen>
    );
  }
  return (
    <OnboardingScreen illustration={<TownIllustration overlay="route" />}>
      <AppText role="heading" variant="figure">
        Ginnel
      </AppText>
      <AppText variant="section" weight="regular" color="textMuted">
        Find a good pub, plan the walk and keep count along the way.
      </AppText>
      <AppText role="heading" variant="section" style={styles.separated}>
        Are you 18 or over?
      </AppText>
      <Button label="Yes" onPress={onConfirm} />
      <Button
        label="No"
        variant="secondary"
        onPress={() => setIsBlocked(true)}
      />
    </OnboardingScreen>
  );
}

const styles = StyleSheet.create({
  separated: { marginTop: spacing.section },
});
