import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { STAR_VALUES } from '../../../components/StarRating';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/formatting';
import { sizes } from '../../../theme/metrics';

const STAR_SIZE = 32;

interface RatingInputProps {
  rating: number | null;
  /** Receives null when the selected star is pressed again. */
  onChange: (rating: number | null) => void;
}

export function RatingInput({ rating, onChange }: RatingInputProps) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          role="radio"
          accessibilityLabel={formatCount(value, 'star')}
          aria-checked={value === rating}
          onPress={() => onChange(value === rating ? null : value)}
          style={styles.star}
        >
          <Icon
            icon={faStar}
            size={STAR_SIZE}
            color={value <= (rating ?? 0) ? 'rating' : 'border'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginLeft: (STAR_SIZE - sizes.touchTarget) / 2,
  },
  star: { padding: (sizes.touchTarget - STAR_SIZE) / 2 },
});
