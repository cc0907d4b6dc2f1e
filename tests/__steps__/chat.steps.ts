import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';

import { listChats, listMessages, type Session } from '@/api/generated';
import { useDraftStore } from '@/features/booking/draftStore';
import { openNewChat } from '@/features/chat/openNewChat';

import { callAs, createAccount } from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { createChatWith } from '../support/chats';
import { setAirplaneMode } from '../support/device';
import { scanSamplePhoto } from '../support/scans';

const findEnabledButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await findEnabledButton(name));
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Tin nhắn'), text);
}

const chatSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let app: TestApp;
  let scanId: string;

  const listStoredChats = async () => (await listChats(callAs(session))).data.items;

  given('I have an account', async () => {
    session = await createAccount();
  });

  given('I have opened a new chat', async () => {
    app = await launchApp({ session, url: '/chats' });
    await pressButton('Đặt câu hỏi');
  });

  given('I have opened a new chat about a scan for Japan', async () => {
    scanId = (await scanSamplePhoto(session, 'JP')).id;
    app = await launchApp({ session, url: '/chats' });
    await findEnabledButton('Đặt câu hỏi');
    act(() => openNewChat({ scanId }));
  });

  given(/^I asked "(.*)" on another phone$/, async (question: string) => {
    await createChatWith(session, question);
  });

  given('I have seen the chats list', async () => {
    app = await launchApp({ session, url: '/chats' });
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"messages"')),
    );
  });

  when(/^I attach (\d) of my photos$/, async (count: string) => {
    const { photos } = app.services;
    photos.gallerySelection = Array(Number(count)).fill(photos.gallerySelection[0]);
    await pressButton('Đính kèm ảnh');
    await pressButton('Chọn từ thư viện');
    await findEnabledButton('Xem ảnh 1');
  });

  when(/^I send "(.*)"$/, async (text: string) => {
    await typeMessage(text);
    await pressButton('Gửi');
  });

  when(/^the network drops as I send "(.*)"$/, async (text: string) => {
    await typeMessage(text);
    fireEvent.press(await findEnabledButton('Gửi'));
    await setAirplaneMode(true);
    await screen.findByText('Không kết nối được. Hãy kiểm tra mạng rồi thử lại.');
    await setAirplaneMode(false);
  });

  when(/^I type (\d+) decomposed letters$/, (count: string) =>
    typeMessage('ệ'.normalize('NFD').repeat(Number(count))),
  );

  when(/^I press "(.*)"$/, (name: string) => pressButton(name));

  when('I restart the app on the chats list', () => app.restart('/chats'));

  when('I restart the app in airplane mode', async () => {
    await setAirplaneMode(true);
    await app.restart('/chats');
  });

  when(/^I open the chat "(.*)"$/, (title: string) => pressButton(title));

  when(/^I swipe to delete "(.*)"$/, async (title: string) => {
    fireEvent(await findEnabledButton(title), 'accessibilityAction', {
      nativeEvent: { actionName: 'Xoá' },
    });
  });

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

  then(/^I see "(.*)"$/, async (text: string) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^"(.*)" is disabled$/, async (name: string) => {
    await waitFor(() => expect(screen.getByRole('button', { name })).toBeDisabled());
  });

  then('the server holds one question and one reply', async () => {
    const chats = await listStoredChats();
    const pages = await Promise.all(
      chats.map(({ id }) => listMessages({ ...callAs(session), path: { id } })),
    );
    const actual = pages.flatMap(({ data }) => data.items.map(({ role }) => role));
    expect(actual).toEqual(['assistant', 'user']);
  });

  then('the server holds no chat', async () => {
    expect(await listStoredChats()).toEqual([]);
  });

  then('Booking opens with a quote for Japan and the scan', async () => {
    await app.waitForPathname('/booking');
    expect(useDraftStore.getState().draft).toMatchObject({
      scanId,
      quote: { destination_code: 'JP' },
    });
  });
};

autoBindSteps([loadFeature('tests/__features__/chat.feature')], [chatSteps]);
