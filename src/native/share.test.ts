import './__tests__/mockNativeLibraries';
import Share from 'react-native-share';
import { shareService } from './share';

it('reports a dismissed sheet instead of rejecting', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel }) => {
    if (failOnCancel !== false) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });

  expect(await shareService.shareText('Join me')).toBe('dismissed');
});

it('passes the file as the URL and the link as the message', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  const photo = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };

  const result = await shareService.shareFile(
    photo,
    'https://perambo.test/c/a',
  );

  expect(result).toBe('shared');
  expect(jest.mocked(Share.open).mock.lastCall?.[0]).toMatchObject({
    url: photo.uri,
    type: 'image/jpeg',
    message: 'https://perambo.test/c/a',
  });
});
