import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  rating: number;
  size?: number;
}

export function StarRating({ rating, size = 12 }: StarRatingProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} out of 5`}
      style={styles.row}
    >
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          icon={faStar}
          size={size}
          color={value <= Math.round(rating) ? 'rating' : 'border'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
