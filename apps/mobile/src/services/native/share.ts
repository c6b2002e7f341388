import Share, { type ShareOptions } from 'react-native-share';
import type { ShareOutcome, ShareService } from '../share';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const nativeShare: ShareService = {
  shareText: message => openShareSheet({ message }),
  shareFile: (url, type) => openShareSheet({ url, type }),
};
