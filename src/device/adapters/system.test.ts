import { canOpenURL, openURL } from 'expo-linking';
import { Share } from 'react-native';

import { system } from './system';

const mockDirectories = new Set<string>();
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((_, name) => ({
    exists: mockDirectories.has(name),
    delete() {
      if (!mockDirectories.delete(name)) throw new Error(`${name} does not exist`);
    },
  })),
}));

test('openUrl resolves with true when an app opens the URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  expect(await system.openUrl('tel:+842835550100')).toBe(true);
});

test('openUrl resolves with false when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  expect(await system.openUrl('mailto:tuvan@example.com')).toBe(false);
});

test.each([true, false])('a rejected call resolves with canOpenURL, here %s', async (hasDialer) => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(canOpenURL).mockResolvedValue(hasDialer);
  expect(await system.openUrl('tel:+842835550100')).toBe(hasDialer);
});

test('deleteTemporaryFiles removes photos and documents, and nothing else', async () => {
  ['Print', 'ImageManipulator', 'http-cache'].forEach((name) => mockDirectories.add(name));
  await system.deleteTemporaryFiles();
  expect([...mockDirectories]).toEqual(['http-cache']);
});

test('shareText passes the text as the message, the one field that Android reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await system.shareText('UC-1');
  expect(share).toHaveBeenCalledWith({ message: 'UC-1' });
});
