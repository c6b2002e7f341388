import { useNavigation } from '@react-navigation/native';

import { describeSharingError } from '../../../api/describeSharingError';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/ToastProvider';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useListCrawlsQuery } from '../../../store/crawls/crawlsApi';
import { useJoinCrawlMutation } from '../../../store/sync/sharingApi';

interface JoinButtonProps {
  shareCode: string;
}

export function JoinButton({ shareCode }: JoinButtonProps) {
  const navigation =
    useNavigation<RootScreenProps<'JoinCrawl'>['navigation']>();
  const { haptics } = useServices();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const [joinCrawl, { isLoading }] = useJoinCrawlMutation();
  const { data: crawls } = useListCrawlsQuery();
  const joinedCrawl = crawls?.find(crawl => crawl.shareCode === shareCode);

  /** Going back from the editor leads to the Crawls tab, wherever the link was opened. */
  function openCrawl(crawlId: string) {
    navigation.popTo('Tabs', { screen: 'Crawls' });
    navigation.navigate('CrawlEditor', { crawlId });
  }

  async function joinAndOpenCrawl() {
    const { data: crawl, error } = await joinCrawl(shareCode);
    if (crawl) {
      haptics.playFeedback('success');
      openCrawl(crawl.id);
    } else {
      showToast({ message: describeSharingError(error).title, isError: true });
    }
  }

  if (joinedCrawl && !isLoading) {
    return (
      <Button label="Open crawl" onPress={() => openCrawl(joinedCrawl.id)} />
    );
  }
  return (
    <Button
      label="Join"
      isBusy={isLoading}
      onPress={() => requireSignIn('join', joinAndOpenCrawl)}
    />
  );
}
