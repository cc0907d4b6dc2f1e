import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';

import { signOut, type Session } from '@/api/generated';

import { callAs, createAccount, createAccountWithoutProfile, signInAs } from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { setAirplaneMode } from '../support/device';

const sessionSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let app: TestApp;

  given('I have an account', async () => {
    session = await createAccount();
  });

  given('I have an account without a profile', async () => {
    session = await createAccountWithoutProfile();
  });

  given('I am a consultant', async () => {
    session = await signInAs('staff');
  });

  given('my session is revoked', async () => {
    await signOut(callAs(session));
  });

  when(/^I open "(.*)"$/, async (url: string) => {
    app = await launchApp({ session, url });
  });

  when(/^I open "(.*)" signed out$/, async (url: string) => {
    app = await launchApp({ url });
  });

  when('I restart the app in airplane mode', async () => {
    await setAirplaneMode(true);
    await app.restart();
  });

  then(/^I am on "(.*)"$/, async (expectedPathname: string) => {
    await app.waitForPathname(expectedPathname);
  });

  then('I see the Offline banner', async () => {
    expect(await screen.findByText('Ngoại tuyến.')).toBeOnTheScreen();
  });
};

autoBindSteps([loadFeature('tests/__features__/session.feature')], [sessionSteps]);
