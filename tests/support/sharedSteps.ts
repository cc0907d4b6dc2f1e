/** The steps that every feature can use. A feature's own steps are in `tests/__steps__`. */
import { act, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';

import type { OrderStatus } from '@/api/generated';
import { errors } from '@/i18n/vi/errors';

import { createAccount, createOrder, signInAs, updateOrderAsStaff } from './api';
import { setAirplaneMode, setAppState } from './device';
import { chooseOption, expectText, findButton, pressButton, typeText } from './interactions';
import { scanSamplePhoto } from './scans';
import { openApp, openAppSignedOut, scenario } from './scenario';

const setupSteps: StepDefinitions = ({ given }) => {
  given('I have an account', async () => {
    scenario.session = await createAccount();
  });

  given('I am a consultant', async () => {
    scenario.session = await signInAs('staff');
  });

  given('I have an order', async () => {
    scenario.order = await createOrder(scenario.session);
  });

  given(/^a consultant (?:has set|sets) the order to "([^"]*)"$/, async (status: OrderStatus) => {
    await updateOrderAsStaff(scenario.order.id, { status });
  });

  given('I have a finished scan', async () => {
    scenario.scan = await scanSamplePhoto(scenario.session);
  });

  given('I denied push permission', () => {
    scenario.services.push.isPermissionGranted = false;
  });
};

const actionSteps: StepDefinitions = ({ when }) => {
  when(/^I open "([^"]*)"$/, (url: string) => openApp(url));

  when(/^I open "(.*)" signed out$/, (url: string) => openAppSignedOut(url));

  when('I open the order', () => openApp(`/orders/${scenario.order.id}`));

  when(/^I go to "(.*)"$/, (url: string) => act(async () => router.push(url)));

  when('I go back', () => act(async () => router.back()));

  when(/^I restart the app on "(.*)"$/, (url: string) => scenario.app.restart(url));

  when('I turn on airplane mode', () => setAirplaneMode(true));

  when('the app goes to the background', () => setAppState('background'));

  when('the app returns to the foreground', () => setAppState('active'));

  when(/^I press "(.*)"$/, (name: string) => pressButton(name));

  when(/^I press the button containing "(.*)"$/, (text: string) => pressButton(new RegExp(text)));

  when(/^I choose "(.*)"$/, (name: string) => chooseOption(name));

  when(/^I type "(.*)" into "(.*)"$/, (text: string, label: string) => typeText(label, text));

  when(/^I choose the destination "(.*)"$/, async (name: string) => {
    await pressButton(/^(Nước nhận|Quốc gia): /);
    await typeText('Tìm quốc gia', name);
    await chooseOption(name);
    await findButton(new RegExp(`^(Nước nhận|Quốc gia): ${name}$`));
  });
};

function expectNoText(text: string, { exact = true } = {}): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(text, { exact }).length).toBe(0));
}

const outcomeSteps: StepDefinitions = ({ then }) => {
  then(/^I am on "(.*)"$/, (pathname: string) => scenario.app.waitForPathname(pathname));

  then(/^I see "(.*)"$/, (text: string) => expectText(text));

  then(/^I see text containing "(.*)"$/, (text: string) => expectText(text, { exact: false }));

  then(/^I do not see "(.*)"$/, (text: string) => expectNoText(text));

  then(/^I do not see text containing "(.*)"$/, (text: string) =>
    expectNoText(text, { exact: false }),
  );

  then(/^I see the error "(.*)"$/, (code: keyof typeof errors) => expectText(errors[code]));

  then('I see the Offline banner', () => expectText('Ngoại tuyến.'));

  then(/^the button "(.*)" is (enabled|disabled)$/, async (name: string, state: string) => {
    expect(await findButton(name, { disabled: state === 'disabled' })).toBeOnTheScreen();
  });

  then(/^there is no button "(.*)"$/, (name: string) => {
    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  then(/^the field "(.*)" holds "(.*)"$/, (label: string, expected: string) =>
    waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expected)),
  );

  then(/^the clipboard holds "(.*)"$/, async (expected: string) => {
    expect(await getStringAsync()).toBe(expected);
  });

  then(/^the phone opens "(.*)"$/, (expectedUrl: string) => {
    expect(scenario.services.system.openedUrls).toEqual([expectedUrl]);
  });

  then('the system settings open', () => {
    expect(scenario.services.system.openSettingsCount).toBe(1);
  });
};

/** Declares a test for each scenario of `tests/__features__/<featureName>.feature`. */
export function bindFeature(featureName: string, featureSteps: StepDefinitions): void {
  autoBindSteps(
    [loadFeature(`tests/__features__/${featureName}.feature`)],
    [setupSteps, actionSteps, outcomeSteps, featureSteps],
  );
}
