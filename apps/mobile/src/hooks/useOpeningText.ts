import { getOpeningState } from '../domain/pubs/openingState';
import {
  describeOpeningState,
  type OpeningText,
} from '../domain/pubs/openingText';
import type { Pub } from '../domain/pubs/pub';
import { useNow } from './useNow';

/** Null when the hours are unknown. */
export function useOpeningText(pub: Pub): OpeningText | null {
  return describeOpeningState(getOpeningState(pub, useNow()));
}
