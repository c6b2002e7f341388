export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareService {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(uri: string, mimeType: string): Promise<ShareOutcome>;
}
