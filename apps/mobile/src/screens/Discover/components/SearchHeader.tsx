import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMartiniGlass } from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FilterChips } from '../../../components/FilterChips';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  barsToggled,
  filtersChanged,
  selectDiscover,
} from '../../../store/pubs/discoverSlice';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { maxFontScale } from '../../../theme/typography';

export const SEARCH_HEADER_HEIGHT =
  spacing.sm + sizes.button + spacing.xs + sizes.touchTarget;

const SEARCH_LABEL = 'Search pubs, towns or areas';

export function SearchHeader() {
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { filters, includeBars } = useAppSelector(selectDiscover);

  return (
    <>
      <Touchable
        accessibilityLabel={SEARCH_LABEL}
        onPress={() => navigation.navigate('Search')}
        style={[
          styles.search,
          shadows.floating,
          { backgroundColor: colors.elevated, borderColor: colors.border },
        ]}
      >
        <Icon icon={faMagnifyingGlass} color="textMuted" />
        <AppText
          variant="input"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.label}
        >
          {SEARCH_LABEL}
        </AppText>
      </Touchable>
      <ChipRow>
        <FilterChips
          filters={filters}
          onChange={nextFilters => dispatch(filtersChanged(nextFilters))}
        />
        <Chip
          role="checkbox"
          label="Include bars"
          icon={faMartiniGlass}
          isSelected={includeBars}
          onPress={() => dispatch(barsToggled())}
        />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: sizes.button,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  label: { flex: 1 },
});
