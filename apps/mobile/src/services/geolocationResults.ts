import type { LocationFailure, LocationResult } from './location';

/** Without precise location access, both platforms report an accuracy of a kilometre or worse. */
const APPROXIMATE_ACCURACY_M = 1000;

/** The error codes of the W3C Geolocation API. */
const FAILURE_BY_ERROR_CODE: Partial<Record<number, LocationFailure>> = {
  1: 'denied',
  3: 'timedOut',
};

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

export function convertPosition({
  coords,
  timestamp,
}: Position): LocationResult {
  return {
    status: 'located',
    fix: {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      isApproximate: coords.accuracy >= APPROXIMATE_ACCURACY_M,
      timestampMs: timestamp,
    },
  };
}

export function convertPositionError({
  code,
}: {
  code: number;
}): LocationResult {
  return { status: FAILURE_BY_ERROR_CODE[code] ?? 'unavailable' };
}
