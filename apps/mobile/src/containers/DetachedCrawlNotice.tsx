import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../components/Banner';
import type { Crawl } from '../domain/crawls/crawl';
import { useCrawlActions } from '../hooks/useCrawlActions';

interface DetachedCrawlNoticeProps {
  crawl: Crawl;
  style?: StyleProp<ViewStyle>;
}

export function DetachedCrawlNotice({
  crawl,
  style,
}: DetachedCrawlNoticeProps) {
  const { changeCrawl } = useCrawlActions();
  return (
    <Banner
      icon={faLinkSlash}
      tone="warning"
      message="The organiser deleted this crawl. This copy is yours to keep."
      action={{
        label: 'OK',
        onPress: () => changeCrawl(crawl.id, { type: 'dismissDetachedNotice' }),
      }}
      style={style}
    />
  );
}
