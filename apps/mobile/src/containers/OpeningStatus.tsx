import { AppText } from '../components/AppText';
import type { Pub } from '../domain/pubs/pub';
import { useOpeningText } from '../hooks/useOpeningText';
import type { ColorName } from '../theme/colors';
import { TONES } from '../theme/tones';
import type { TextVariant } from '../theme/typography';

interface OpeningStatusProps {
  pub: Pub;
  variant?: TextVariant;
  color?: ColorName;
}

/** "Open until 23:00", kept current. Renders nothing when the hours are unknown. */
export function OpeningStatus({
  pub,
  variant = 'metadata',
  color = 'textMuted',
}: OpeningStatusProps) {
  const text = useOpeningText(pub);

  if (text === null) {
    return null;
  }
  return (
    <AppText variant={variant} color={color}>
      <AppText
        variant={variant}
        weight="semiBold"
        color={TONES[text.tone].foreground}
      >
        {text.headline}
      </AppText>
      {text.detail}
    </AppText>
  );
}
