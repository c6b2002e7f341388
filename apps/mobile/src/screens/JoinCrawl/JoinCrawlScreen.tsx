import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { SHARE_CODE_LENGTH } from '../../domain/crawls/shareCode';
import type { RootScreenProps } from '../../navigation/types';
import { usePreviewCrawlQuery } from '../../store/sync/sharingApi';
import { CodeEntryStep } from './components/CodeEntryStep';
import { PreviewStep } from './components/PreviewStep';

export function JoinCrawlScreen({ route }: RootScreenProps<'JoinCrawl'>) {
  const [code, setCode] = useState(route.params?.code ?? '');
  const isComplete = code.length === SHARE_CODE_LENGTH;
  const {
    currentData: preview,
    error,
    isFetching,
    refetch,
  } = usePreviewCrawlQuery(isComplete ? code : skipToken);

  if (preview) {
    return <PreviewStep preview={preview} />;
  }
  return (
    <CodeEntryStep
      code={code}
      isLoading={isFetching}
      error={isComplete && !isFetching ? error : undefined}
      onChangeCode={setCode}
      onRetry={refetch}
    />
  );
}
