import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { describeSharingError } from '../../../api/describeSharingError';
import { classifyError } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CodeInput } from '../../../components/CodeInput';
import { IconTile } from '../../../components/IconTile';
import { StackScreen } from '../../../components/StackScreen';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/ToastProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  findShareCode,
  parseShareCodeInput,
  SHARE_CODE_LENGTH,
} from '../../../domain/crawls/shareCode';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface CodeEntryStepProps {
  code: string;
  isLoading: boolean;
  error: unknown;
  onChangeCode: (code: string) => void;
  onRetry: () => void;
}

export function CodeEntryStep({
  code,
  isLoading,
  error,
  onChangeCode,
  onRetry,
}: CodeEntryStepProps) {
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const showToast = useToast();
  const errorText = error === undefined ? null : describeSharingError(error);
  const isUnknownCode =
    errorText !== null && classifyError(error).kind === 'notFound';
  useAnnouncement(errorText?.title);

  async function pasteCode() {
    const pastedCode = findShareCode(await clipboard.getText());
    if (pastedCode === null) {
      showToast({ message: 'Copy the code or the link first' });
    } else {
      onChangeCode(pastedCode);
    }
  }

  return (
    <StackScreen title="Join a crawl">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <IconTile icon={faUserGroup} tone="primary" size={48} />
          <View style={styles.introductionText}>
            <AppText variant="section">Enter your code</AppText>
            <AppText variant="small" color="textMuted">
              Ask the organiser for it
            </AppText>
          </View>
        </View>
        <CodeInput
          accessibilityLabel="Crawl code"
          value={code}
          length={SHARE_CODE_LENGTH}
          hasError={isUnknownCode}
          autoFocus={code === ''}
          autoCapitalize="characters"
          autoComplete="off"
          onChangeText={text => onChangeCode(parseShareCodeInput(text))}
        />
        {errorText && (
          <View role="alert">
            <AppText variant="row" color="dangerText" align="center">
              {errorText.title}
            </AppText>
            <AppText variant="small" color="textMuted" align="center">
              {errorText.hint}
            </AppText>
          </View>
        )}
        {errorText && !isUnknownCode && (
          <Button label="Try again" onPress={onRetry} />
        )}
        {isLoading ? (
          <ActivityIndicator
            aria-label="Finding the crawl"
            color={colors.primary}
          />
        ) : (
          <TextButton
            label="Paste code or link"
            icon={faPaste}
            onPress={pasteCode}
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.gutter,
  },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
