import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../domain/pubs/search';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({
  value,
  placeholder,
  autoFocus,
  onChangeText,
  onSubmit,
}: SearchFieldProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.control }]}>
      <Icon icon={faMagnifyingGlass} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScale.compact}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && (
        <IconButton
          icon={faCircleXmark}
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
});
