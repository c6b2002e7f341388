import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/AppText';
import { CodeBoxes } from '../../../components/CodeBoxes';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const QR_CODE_HEIGHT_FRACTION = 0.21;

interface InvitationProps {
  code: string;
  url: string;
  caption: string;
}

export function Invitation({ code, url, caption }: InvitationProps) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={`Code ${[...code].join(' ')}`}>
        <CodeBoxes code={code} length={code.length} />
      </View>
      <View
        accessible
        role="img"
        aria-label="QR code for the invitation link"
        style={[styles.qrCode, { backgroundColor: colors.qrBackground }]}
      >
        <QRCode
          value={url}
          size={Math.round(height * QR_CODE_HEIGHT_FRACTION)}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <AppText variant="metadata" color="textMuted" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  qrCode: {
    alignSelf: 'center',
    padding: spacing.gutter,
    borderRadius: radii.tile,
  },
});
