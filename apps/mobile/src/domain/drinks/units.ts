export const PINT_ML = 568;

/** The UK Chief Medical Officers' low-risk guideline for one week. */
export const GUIDELINE_UNITS = 14;
export const OVER_GUIDELINE_LABEL = `Over the ${GUIDELINE_UNITS}-unit low-risk guideline`;

/** A drink at or below this ABV leaves a day drink-free. */
export const ALCOHOL_FREE_MAX_ABV = 0.5;

/**
 * Returns `volumeMl × abv / 1000` in tenths of a unit, rounded half up. The
 * ABV becomes an integer first, since 25 × 46 / 1000 is 1.1499… in binary.
 */
export function calculateUnitTenths(volumeMl: number, abv: number): number {
  const abvThousandths = Math.round(abv * 1000);
  return Math.round((volumeMl * abvThousandths) / 100_000);
}

export function calculatePintTenths(pintVolumeMl: number): number {
  return Math.round((pintVolumeMl * 10) / PINT_ML);
}

export function isOverLimit(unitTenths: number, limitUnits: number): boolean {
  return unitTenths > limitUnits * 10;
}

/** 26 is "2.6" and 20 is "2.0". */
export function formatUnitTenths(unitTenths: number): string {
  return (unitTenths / 10).toFixed(1);
}

/** 26 is "2.6 units". */
export function formatUnits(unitTenths: number): string {
  return `${formatUnitTenths(unitTenths)} units`;
}

/** Names the highest limit that a week's total exceeds, or returns null. */
export function formatExceededLimit(
  unitTenths: number,
  limitUnits: number | null,
): string | null {
  if (isOverLimit(unitTenths, GUIDELINE_UNITS)) {
    return OVER_GUIDELINE_LABEL;
  }
  return limitUnits !== null && isOverLimit(unitTenths, limitUnits)
    ? formatOverLimitLabel(limitUnits)
    : null;
}

export function formatOverLimitLabel(limitUnits: number): string {
  return `Over your ${limitUnits}-unit limit`;
}
