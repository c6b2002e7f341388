import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';
import { StarRating } from '../../../components/StarRating';
import { formatRating } from '../../../domain/drinks/drinkText';
import { formatCount } from '../../../domain/formatting';
import type { Pub } from '../../../domain/pubs/pub';
import { useGetPubDrinkTotalsQuery } from '../../../store/drinks/drinksApi';

interface PubDrinksRowProps {
  pub: Pick<Pub, 'id'>;
}

/** The user's count and rating at a pub. It opens those entries. */
export function PubDrinksRow({ pub }: PubDrinksRowProps) {
  const navigation = useNavigation();
  const { currentData: totals } = useGetPubDrinkTotalsQuery(pub.id);

  if (totals?.drinkCount === 0) {
    return (
      <ListRow icon={faBeerMugEmpty} label="No drinks logged here" hasDivider />
    );
  }
  return (
    <ListRow
      icon={faBeerMugEmpty}
      label={
        totals
          ? `${formatCount(totals.drinkCount, 'drink')} logged here`
          : 'Your drinks here'
      }
      trailing={
        totals?.averageRating ? (
          <StarRating rating={Number(formatRating(totals.averageRating))} />
        ) : undefined
      }
      hasDivider
      onPress={() => navigation.navigate('PubDrinks', { pubId: pub.id })}
    />
  );
}
