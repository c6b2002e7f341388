import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/Banner';
import { isEditable, type Crawl } from '../../../domain/crawls/crawl';
import {
  describeVisitOpening,
  type VisitOpening,
} from '../../../domain/crawls/schedule';
import { formatUkTime } from '../../../domain/ukTime';

interface ClosingWarningProps {
  crawl: Crawl;
  stopId: string;
  arrival: Date;
  opening: VisitOpening;
}

export function ClosingWarning({
  crawl,
  stopId,
  arrival,
  opening,
}: ClosingWarningProps) {
  const navigation = useNavigation();
  const swapStop = () =>
    navigation.navigate('AddStop', {
      crawlId: crawl.id,
      replacedStopId: stopId,
    });

  return (
    <Banner
      icon={faClock}
      tone="warning"
      message={`${describeVisitOpening(opening)}, due ${formatUkTime(arrival)}`}
      action={
        isEditable(crawl) ? { label: 'Swap', onPress: swapStop } : undefined
      }
    />
  );
}
