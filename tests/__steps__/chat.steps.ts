import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';

import { listChats, listMessages } from '@/api/generated';
import { useDraftStore } from '@/features/booking/draftStore';
import { openNewChat } from '@/features/chat/openNewChat';
import { errors } from '@/i18n/vi/errors';

import { callAs } from '../support/api';
import { createChatWith } from '../support/chats';
import { setAirplaneMode } from '../support/device';
import {
  expectText,
  findButton,
  pressButton,
  swipeToDelete,
  typeText,
} from '../support/interactions';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

const typeMessage = (text: string) => typeText('Tin nhắn', text);

const chatSteps: StepDefinitions = ({ given, when, then }) => {
  const listStoredChats = async () => (await listChats(callAs(scenario.session))).data.items;

  given('I have opened a new chat', async () => {
    await openApp('/chats');
    await pressButton('Đặt câu hỏi');
  });

  given('I have opened a new chat about the scan', async () => {
    await openApp('/chats');
    await findButton('Đặt câu hỏi');
    act(() => openNewChat({ scanId: scenario.scan.id }));
  });

  given(/^I asked "(.*)" on another phone$/, async (question: string) => {
    await createChatWith(scenario.session, question);
  });

  given('I have seen the chats list', async () => {
    await openApp('/chats');
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"messages"')),
    );
  });

  when(/^I attach (\d) of my photos$/, async (count: string) => {
    const { photos } = scenario.services;
    photos.gallerySelection = Array(Number(count)).fill(photos.gallerySelection[0]);
    await pressButton('Đính kèm ảnh');
    await pressButton('Chọn từ thư viện');
    await findButton('Xem ảnh 1');
  });

  when(/^I send "(.*)"$/, async (text: string) => {
    await typeMessage(text);
    await pressButton('Gửi');
  });

  when(/^the network drops as I send "(.*)"$/, async (text: string) => {
    await typeMessage(text);
    await pressButton('Gửi');
    await setAirplaneMode(true);
    await expectText(errors.offline);
    await setAirplaneMode(false);
  });

  when(/^I type (\d+) decomposed letters$/, (count: string) =>
    typeMessage('ệ'.normalize('NFD').repeat(Number(count))),
  );

  when(/^I swipe to delete "(.*)"$/, (title: string) => swipeToDelete(title));

  then('the sample reply arrives, for reference only', async () => {
    await screen.findByText('Đây là câu trả lời mẫu, không phải của mô hình AI thật.');
    expect(screen.getByText('Chỉ mang tính tham khảo')).toBeOnTheScreen();
  });

  then(/^the (?:chat|draft) has (\d) images?$/, async (expectedCount: string) => {
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Xem ảnh/ })).toHaveLength(
        Number(expectedCount),
      ),
    );
  });

  then('the server holds one question and one reply', async () => {
    const chats = await listStoredChats();
    const pages = await Promise.all(
      chats.map(({ id }) => listMessages({ ...callAs(scenario.session), path: { id } })),
    );
    const actual = pages.flatMap(({ data }) => data.items.map(({ role }) => role));
    expect(actual).toEqual(['assistant', 'user']);
  });

  then('the server holds no chat', async () => {
    expect(await listStoredChats()).toEqual([]);
  });

  then('Booking opens with a quote for Japan and the scan', async () => {
    await scenario.app.waitForPathname('/booking');
    expect(useDraftStore.getState().draft).toMatchObject({
      scanId: scenario.scan.id,
      quote: { destination_code: 'JP' },
    });
  });
};

bindFeature('chat', chatSteps);
