import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, type ButtonProps } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useDismissToast } from '../components/ToastProvider';
import type { Crawl } from '../domain/crawls/crawl';
import { useCrawlActions } from '../hooks/useCrawlActions';
import { useServices } from '../services/ServicesContext';
import { useGetActiveCrawlQuery } from '../store/crawls/crawlsApi';

interface StartCrawlButtonProps extends Pick<
  ButtonProps,
  'isDisabled' | 'style'
> {
  /** Asks whether members may see which stop the user has reached. */
  asksForConsent?: boolean;
  /** Called only once the user has answered every question, so it may create the crawl. */
  getCrawl: () => Promise<Crawl | null> | Crawl;
}

export function StartCrawlButton({
  asksForConsent = false,
  getCrawl,
  ...buttonProps
}: StartCrawlButtonProps) {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const dismissToast = useDismissToast();
  const { data: activeCrawl } = useGetActiveCrawlQuery();
  const { changeCrawl } = useCrawlActions();
  const [step, setStep] = useState<
    'idle' | 'endActiveCrawl' | 'consent' | 'starting'
  >('idle');
  const resetStep = () => setStep('idle');

  async function startCrawl(sharesProgress: boolean) {
    setStep('starting');
    const crawl = await getCrawl();
    if (crawl && activeCrawl) {
      await changeCrawl(activeCrawl.id, { type: 'end' });
    }
    if (
      crawl &&
      (await changeCrawl(crawl.id, { type: 'start', sharesProgress }))
    ) {
      haptics.playFeedback('impact');
      // In Crawl Mode, the Undo of a plan edit would read as the Undo of progress.
      dismissToast();
      navigation.dispatch(
        StackActions.popTo('CrawlMode', { crawlId: crawl.id }),
      );
    } else {
      resetStep();
    }
  }

  const requestConsentOrStart = () =>
    asksForConsent ? setStep('consent') : startCrawl(false);

  return (
    <>
      <Button
        {...buttonProps}
        label="Start"
        icon={faPlay}
        isBusy={step === 'starting'}
        onPress={
          activeCrawl ? () => setStep('endActiveCrawl') : requestConsentOrStart
        }
      />
      {step === 'endActiveCrawl' && activeCrawl && (
        <Dialog
          title={`End ${activeCrawl.name}?`}
          message="It's still under way, and you can follow one crawl at a time."
          actions={[
            {
              label: 'End it and start this one',
              onPress: requestConsentOrStart,
            },
          ]}
          onClose={resetStep}
        />
      )}
      {step === 'consent' && (
        <Dialog
          title="Show the group your stop?"
          message="People who have joined will see the last pub you reached, for 3 hours, so that latecomers can find you. They never see your location or your drinks."
          actions={[
            { label: 'Show my stop', onPress: () => startCrawl(true) },
            {
              label: 'Keep it private',
              variant: 'secondary',
              onPress: () => startCrawl(false),
            },
          ]}
          onClose={resetStep}
        />
      )}
    </>
  );
}
