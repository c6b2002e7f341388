import { useState } from 'react';

import { useToast } from '../../../components/ToastProvider';
import { getElement } from '../../../domain/arrays';
import type { CrawlWithPubs } from '../../../domain/crawls/crawl';
import {
  calculateStraightLineMatrix,
  optimizeOrder,
  type OrderChange,
} from '../../../domain/crawls/stopOrder';
import { formatDistance } from '../../../domain/formatting';
import { getCoordinate } from '../../../domain/geo';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSettings } from '../../../hooks/useSettings';
import { useLazyGetWalkingMatrixQuery } from '../../../store/crawls/routesApi';

interface Offer {
  /** The order that the saving is measured against. Any other order voids the offer. */
  baseStopIds: string[];
  stopIds: string[];
  savedDistanceM: number;
  isEstimate: boolean;
}

export function useOrderOptimization(crawl: CrawlWithPubs) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { distanceUnit } = useSettings().settings;
  const { changeCrawl } = useCrawlActions();
  const [getWalkingMatrix, { isFetching }] = useLazyGetWalkingMatrixQuery();
  const [offer, setOffer] = useState<Offer | null>(null);
  const currentStopIds = crawl.stops.map(stop => stop.id);

  async function getMatrix() {
    const waypoints = crawl.stops.map(stop => getCoordinate(stop.pub));
    const response = isOnline
      ? await getWalkingMatrix(waypoints, true)
      : undefined;
    return (
      response?.data ?? {
        distancesM: calculateStraightLineMatrix(waypoints),
        isEstimate: true,
      }
    );
  }

  function applyOffer({
    baseStopIds,
    stopIds,
    savedDistanceM,
    isEstimate,
  }: Offer) {
    const distanceText = formatDistance(savedDistanceM, distanceUnit);
    return changeCrawl(
      crawl.id,
      { type: 'reorderStops', stopIds },
      {
        message: `Saved ${isEstimate ? 'about ' : ''}${distanceText} of walking`,
        undoAction: { type: 'reorderStops', stopIds: baseStopIds },
      },
    );
  }

  async function optimizeStops() {
    const { distancesM, isEstimate } = await getMatrix();
    const createOffer = (
      { order, savedDistanceM }: OrderChange,
      baseStopIds: string[],
    ): Offer => ({
      baseStopIds,
      stopIds: order.map(index => getElement(currentStopIds, index)),
      savedDistanceM,
      isEstimate,
    });
    const { applied, offered } = optimizeOrder(distancesM);
    const appliedOffer = applied && createOffer(applied, currentStopIds);
    setOffer(
      offered && createOffer(offered, appliedOffer?.stopIds ?? currentStopIds),
    );
    if (appliedOffer) {
      await applyOffer(appliedOffer);
    } else if (!offered) {
      showToast({ message: "We couldn't find a shorter order" });
    }
  }

  const isOfferValid = offer?.baseStopIds.join() === currentStopIds.join();
  return {
    isOptimizing: isFetching,
    optimizeStops,
    offer: isOfferValid
      ? {
          savedDistanceM: offer.savedDistanceM,
          acceptOrder: () => applyOffer(offer),
        }
      : null,
  };
}
