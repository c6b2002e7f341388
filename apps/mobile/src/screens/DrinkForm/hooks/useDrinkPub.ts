import { skipToken } from '@reduxjs/toolkit/query/react';

import type { DrinkEntry } from '../../../domain/drinks/drink';
import { useDefaultDrinkPub } from '../../../hooks/useDefaultDrinkPub';
import { usePositionRefresh } from '../../../hooks/usePosition';
import { useGetPubQuery } from '../../../store/pubs/pubsApi';

/**
 * Resolves the form's pub: the user's choice, else the edited drink's pub, else
 * the default. `chosenPubId` is undefined before any choice and null for "No pub".
 */
export function useDrinkPub(
  drink: DrinkEntry | null,
  chosenPubId: string | null | undefined,
) {
  usePositionRefresh();
  const defaultPub = useDefaultDrinkPub();
  const initialPubId = drink ? drink.pubId : (defaultPub?.pub.id ?? null);
  const pubId = chosenPubId === undefined ? initialPubId : chosenPubId;
  const { currentData: pub } = useGetPubQuery(pubId ?? skipToken);
  const isDefault = drink === null && defaultPub?.pub.id === pubId;
  return {
    pubId,
    pubName: pub?.name ?? null,
    pubSource: isDefault ? defaultPub.source : null,
  };
}
