import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';

import { Tag } from '../components/Tag';
import {
  formatExceededLimit,
  GUIDELINE_UNITS,
  isOverLimit,
} from '../domain/drinks/units';
import { useSettings } from '../hooks/useSettings';

interface ExceededLimitTagProps {
  weekUnitTenths: number;
}

/** Renders nothing for a week within both the guideline and the personal limit. */
export function ExceededLimitTag({ weekUnitTenths }: ExceededLimitTagProps) {
  const { weeklyLimitUnits } = useSettings().settings;
  const label = formatExceededLimit(weekUnitTenths, weeklyLimitUnits);
  if (label === null) {
    return null;
  }
  const isOverGuideline = isOverLimit(weekUnitTenths, GUIDELINE_UNITS);
  return (
    <Tag
      label={label}
      tone={isOverGuideline ? 'warning' : 'accent'}
      icon={faCircleInfo}
    />
  );
}
