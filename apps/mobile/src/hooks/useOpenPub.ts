import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Pub } from '../domain/pubs/pub';

/** The returned function is stable, so memoised rows can take it. */
export function useOpenPub() {
  const navigation = useNavigation();
  return useCallback(
    (pub: Pick<Pub, 'id'>) =>
      navigation.navigate('PubDetail', { pubId: pub.id }),
    [navigation],
  );
}
