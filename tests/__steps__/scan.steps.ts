import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { renderRouter } from 'expo-router/testing-library';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { useImperativeHandle } from 'react';

import { listScans, type CargoScan, type Session } from '@/api/generated';
import type { ViewfinderProps } from '@/device/services';

import type { FakeServices } from '../../dev/fakes/services';
import { callAs, createAccount } from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { setAirplaneMode, setAppState } from '../support/device';
import { FAILING_DESTINATION_CODE, scanSamplePhoto } from '../support/scans';
import { createTestServices } from '../support/services';

/** `renderRouter` adds the router's state to `screen`. */
type RouterScreen = ReturnType<typeof renderRouter>;

const findButton = (name: string | RegExp, disabled = false) =>
  screen.findByRole('button', { name, disabled });

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await findButton(name));
}

async function typeItems(text: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: 'Gõ tên' }));
  fireEvent.changeText(await screen.findByLabelText('Bạn định gửi những gì?'), text);
}

const scanSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let services: FakeServices;
  let scan: CargoScan;
  let app: TestApp;

  given('I have an account', async () => {
    session = await createAccount();
    services = createTestServices();
  });

  given('the camera permission is denied', () => {
    services.camera.setPermission('denied');
  });

  given('the first capture will fail', () => {
    const capturePhoto = jest
      .fn()
      .mockRejectedValueOnce(new Error('camera is in use'))
      .mockResolvedValue(services.photos.gallerySelection[0]);
    services.camera.Viewfinder = function Viewfinder({ ref }: ViewfinderProps) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      return null;
    };
  });

  given('I have a finished scan', async () => {
    scan = await scanSamplePhoto(session);
  });

  given('I have a failed scan', async () => {
    scan = await scanSamplePhoto(session, FAILING_DESTINATION_CODE);
  });

  when(/^I open "(.*)"$/, async (url: string) => {
    app = await launchApp({ session, services, url });
  });

  when('I open that scan', async () => {
    app = await launchApp({ session, services, url: `/scan/${scan.id}` });
  });

  when(/^I restart the app at "(.*)"$/, (url: string) => app.restart(url));

  when(/^I choose the destination "(.*)"$/, async (name: string) => {
    await pressButton(/^Nước nhận:/);
    fireEvent.changeText(await screen.findByLabelText('Tìm quốc gia'), name);
    fireEvent.press(await screen.findByRole('radio', { name }));
    await findButton(`Nước nhận: ${name}`);
  });

  when('I take a photo', async () => {
    await pressButton('Chụp ảnh');
    await pressButton('Chụp');
  });

  when(/^I press "(.*)"$/, (name: string) => pressButton(name));

  when(/^I press the row of "(.*)"$/, (itemName: string) => pressButton(new RegExp(itemName)));

  when('I grant the camera permission in the settings', async () => {
    await pressButton('Mở Cài đặt');
    await setAppState('background');
    services.camera.setPermission('granted');
    await setAppState('active');
  });

  when('I turn on airplane mode', () => setAirplaneMode(true));

  when(/^I type the items "(.*)"$/, (text: string) => typeItems(text));

  when(/^I type a list of (\d+) characters$/, (count: string) =>
    typeItems('ệ'.repeat(Number(count))),
  );

  then(/^the item "(.*)" is "(.*)"$/, async (name: string, expectedVerdict: string) => {
    let row = (await screen.findByText(name, { exact: true })).parent;
    while (row && !(String(row.type) === 'View' && row.props.accessible)) row = row.parent;
    expect(row).toHaveTextContent(expectedVerdict, { exact: false });
  });

  then(/^I see "(.*)"$/, async (text: string) => {
    expect(await screen.findByText(text, { exact: false })).toBeOnTheScreen();
  });

  then(/^the button "(.*)" is (enabled|disabled)$/, async (name: string, state: string) => {
    expect(await findButton(name, state === 'disabled')).toBeOnTheScreen();
  });

  then(/^there is no button "(.*)"$/, (name: string) => {
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  then('the system settings have opened', () => {
    expect(services.system.openSettingsCount).toBe(1);
  });

  then('the server holds one finished scan', async () => {
    const { data } = await listScans(callAs(session));
    expect(data.items.map(({ status }) => status)).toEqual(['done']);
  });

  then('the quote has that scan and its destination', async () => {
    await app.waitForPathname('/quote');
    const expected = { scan_id: scan.id, destination: scan.destination_code };
    expect((screen as RouterScreen).getSearchParams()).toEqual(expected);
  });

  then('a new chat has that scan', async () => {
    await waitFor(() => expect((screen as RouterScreen).getSegments()).toContain('chat'));
    expect((screen as RouterScreen).getSearchParams()).toMatchObject({ scan_id: scan.id });
  });

  then(/^the quote has the goods "(.*)"$/, async (goods: string) => {
    await app.waitForPathname('/quote');
    expect((screen as RouterScreen).getSearchParams()).toMatchObject({ goods });
  });
};

autoBindSteps([loadFeature('tests/__features__/scan.feature')], [scanSteps]);
