import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { system } from './system';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('openUrl resolves with true when an app opens the URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  expect(await system.openUrl('tel:+842835550100')).toBe(true);
});

test('openUrl resolves with false when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  expect(await system.openUrl('mailto:tuvan@example.com')).toBe(false);
});

test('shareText passes the text as the message, the one field that Android reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await system.shareText('UC-1');
  expect(share).toHaveBeenCalledWith({ message: 'UC-1' });
});
