import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/metrics';
import { Icon } from './Icon';
import { STAR_VALUES } from './StarRating';
import { Touchable } from './Touchable';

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
          accessibilityLabel={value === 1 ? '1 star' : `${value} stars`}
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
