import { screen, waitFor } from '@testing-library/react-native';
import type { renderRouter } from 'expo-router/testing-library';
import type { StepDefinitions } from 'jest-cucumber';
import { useEffect, useImperativeHandle } from 'react';

import { listScans } from '@/api/generated';
import type { ViewfinderProps } from '@/device/services';

import { callAs } from '../support/api';
import { setAppState } from '../support/device';
import { chooseOption, pressButton, typeText } from '../support/interactions';
import { FAILING_DESTINATION_CODE, scanSamplePhoto } from '../support/scans';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

/** `renderRouter` adds the router's state to `screen`. */
type RouterScreen = ReturnType<typeof renderRouter>;

async function typeItems(text: string): Promise<void> {
  await chooseOption('Gõ tên');
  await typeText('Bạn định gửi những gì?', text);
}

const scanSteps: StepDefinitions = ({ given, when, then }) => {
  given('the camera permission is denied', () => {
    scenario.services.camera.setPermission('denied');
  });

  given('I dismissed the camera prompt, and will allow the next one', () => {
    const { camera } = scenario.services;
    camera.setPermission('denied');
    camera.requestPermission = async () => 'granted';
  });

  given('the camera is slow to start', () => {
    scenario.services.camera.Viewfinder = function Viewfinder() {
      return null;
    };
  });

  given('the first capture will fail', () => {
    const capturePhoto = jest
      .fn()
      .mockRejectedValueOnce(new Error('camera is in use'))
      .mockResolvedValue(scenario.services.photos.gallerySelection[0]);
    scenario.services.camera.Viewfinder = function Viewfinder({
      ref,
      onRunningChange,
    }: ViewfinderProps) {
      useEffect(() => onRunningChange(true), [onRunningChange]);
      useImperativeHandle(ref, () => ({ capturePhoto }));
      return null;
    };
  });

  given('I have a failed scan', async () => {
    scenario.scan = await scanSamplePhoto(scenario.session, FAILING_DESTINATION_CODE);
  });

  when('I open the scan', async () => {
    await openApp(`/scan/${scenario.scan.id}`);
  });

  when('I take a photo', async () => {
    await pressButton('Chụp ảnh');
    await pressButton('Chụp');
  });

  when('I grant the camera permission in the settings', async () => {
    await pressButton('Mở Cài đặt');
    await setAppState('background');
    scenario.services.camera.setPermission('granted');
    await setAppState('active');
  });

  when(/^I type the items "(.*)"$/, (text: string) => typeItems(text));

  when(/^I type a list of (\d+) characters$/, (count: string) =>
    typeItems('ệ'.repeat(Number(count))),
  );

  then(/^the item "(.*)" is "(.*)"$/, async (name: string, expectedVerdict: string) => {
    let row = (await screen.findByText(name, { exact: true })).parent;
    while (row && !(String(row.type) === 'View' && row.props.accessible)) row = row.parent;
    expect(row).toHaveTextContent(expectedVerdict, { exact: false });
  });

  then('the server holds one finished scan', async () => {
    const { data } = await listScans(callAs(scenario.session));
    expect(data.items.map(({ status }) => status)).toEqual(['done']);
  });

  then('the quote has that scan and its destination', async () => {
    await scenario.app.waitForPathname('/quote');
    const expected = { scan_id: scenario.scan.id, destination: scenario.scan.destination_code };
    expect((screen as RouterScreen).getSearchParams()).toEqual(expected);
  });

  then('a new chat has that scan', async () => {
    await waitFor(() => expect((screen as RouterScreen).getSegments()).toContain('chat'));
    expect((screen as RouterScreen).getSearchParams()).toMatchObject({ scan_id: scenario.scan.id });
  });

  then(/^the quote has the goods "(.*)"$/, async (goods: string) => {
    await scenario.app.waitForPathname('/quote');
    expect((screen as RouterScreen).getSearchParams()).toMatchObject({ goods });
  });
};

bindFeature('scan', scanSteps);
