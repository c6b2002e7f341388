import { nativeModules } from '../../../testing/nativeModules';
import { nativeShare } from './share';

const { RNShare } = nativeModules;

it.each([
  [{ success: true, message: 'com.apple.UIKit.activity.Message' }, 'shared'],
  [{ success: false, message: null }, 'cancelled'],
])('reads the result %j as %s', async (result, expected) => {
  RNShare.open.mockResolvedValue(result);

  expect(await nativeShare.shareText('Join my crawl')).toBe(expected);
});

it('shares a file with its MIME type', async () => {
  RNShare.open.mockResolvedValue({ success: true, message: '' });

  await nativeShare.shareFile('file:///export.json', 'application/json');

  expect(RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///export.json'],
      type: 'application/json',
    }),
  );
});
