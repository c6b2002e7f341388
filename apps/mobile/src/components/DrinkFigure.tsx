import {
  formatMetricValue,
  getMetricNoun,
  type Metric,
} from '../domain/drinks/totals';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

interface DrinkFigureProps {
  tenths: number;
  metric: Metric;
  variant?: 'figure' | 'pageTitle';
}

/** A large number with its noun, such as "8.5 units". */
export function DrinkFigure({
  tenths,
  metric,
  variant = 'figure',
}: DrinkFigureProps) {
  return (
    <AppText
      variant={variant}
      isTabular
      maxFontSizeMultiplier={maxFontScale.compact}
    >
      {formatMetricValue(tenths, metric)}
      <AppText variant="input" color="textMuted">
        {` ${getMetricNoun(tenths, metric)}`}
      </AppText>
    </AppText>
  );
}
