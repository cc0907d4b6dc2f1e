import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';

import { signIn, signOut, verifyCode, type Session } from '@/api/generated';
import { config } from '@/config';
import { errors } from '@/i18n/vi/errors';

import type { FakeServices } from '../../dev/fakes/services';
import {
  callAs,
  createAccount,
  createEmailAddress,
  getMailedCode,
  TEST_PASSWORD,
} from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { createTestServices } from '../support/services';

const CODE_LABEL = 'Mã xác nhận';
const MAX_CODE_ATTEMPTS = 5;

let services: FakeServices;
let app: TestApp;
let session: Session;
let email: string;
let dateNowSpy: jest.SpyInstance | undefined;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => dateNowSpy?.mockRestore());

async function tapButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function readMailedCode(): Promise<string> {
  return (await getMailedCode(email)) ?? '';
}

/** The code field appears after the code is mailed. */
async function enterCode(transformCode = (code: string) => code): Promise<void> {
  await screen.findByLabelText(CODE_LABEL);
  await typeText(CODE_LABEL, transformCode(await readMailedCode()));
}

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function addInvisibleCharacters(text: string): string {
  return `\uFEFF\u00A0${text}\u200B`;
}

const setupSteps: StepDefinitions = ({ given }) => {
  given('I have an account', async () => {
    session = await createAccount();
    email = session.user.email;
  });

  given(/^I have (?:no account|a new e-mail)$/, () => {
    email = createEmailAddress();
  });

  given('my e-mail is verified', async () => {
    await verifyCode({ ...callAs(session), body: { email, code: await readMailedCode() } });
  });

  given('I denied push permission', () => {
    services.push.isPermissionGranted = false;
  });

  given('no app opens links', () => {
    services.system.canOpenUrls = false;
  });
};

const actionSteps: StepDefinitions = ({ when }) => {
  when(/^I open "(.*)"$/, async (url: string) => {
    app = await launchApp({ session, url, services });
  });

  when(/^I open "(.*)" signed out$/, async (url: string) => {
    app = await launchApp({ url, services });
  });

  when('I restart the app', () => app.restart());

  when(/^I tap "(.*)"$/, (name: string) => tapButton(name));

  when(/^I switch "(.*)"$/, async (name: string) => {
    fireEvent.press(await screen.findByRole('switch', { name }));
  });

  when(/^I type "(.*)" into "(.*)"$/, (text: string, label: string) => typeText(label, text));

  when(/^I type my e-mail into "(.*)"$/, (label: string) => typeText(label, email));

  when(/^I type my password into "(.*)"$/, (label: string) => typeText(label, TEST_PASSWORD));

  when('I enter my e-mail and password', async () => {
    await screen.findByRole('button', { name: 'Tạo tài khoản' });
    await typeText('E-mail', email);
    await typeText('Mật khẩu', TEST_PASSWORD);
  });

  when('I paste my e-mail with invisible characters', () =>
    typeText('E-mail', addInvisibleCharacters(email)),
  );

  when(/^I request a code with "(.*)"$/, async (buttonName: string) => {
    app = await launchApp({ services });
    await typeText('E-mail', email);
    await tapButton(buttonName);
    await tapButton('Gửi mã');
    await app.waitForPathname('/code');
  });

  when('I enter the mailed code', () => enterCode());

  when('I enter a wrong code', () => enterCode(createWrongCode));

  when('I paste the mailed code with invisible characters', () =>
    enterCode(addInvisibleCharacters),
  );

  when("the code's attempts are used up", async () => {
    const body = { email, code: createWrongCode(await readMailedCode()) };
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
      await expect(verifyCode({ ...callAs(), body })).rejects.toThrow('invalid_code');
    }
  });

  when(/^(\d+) seconds pass$/, (seconds: string) => {
    const getRealTime = Date.now;
    dateNowSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealTime() + Number(seconds) * 1000);
  });

  when(/^my session is revoked as I tap "(.*)"$/, async (name: string) => {
    const button = screen.getByRole('button', { name });
    await signOut(callAs(session));
    fireEvent.press(button);
  });
};

const outcomeSteps: StepDefinitions = ({ then }) => {
  then(/^I am on "(.*)"$/, (expectedPathname: string) => app.waitForPathname(expectedPathname));

  then(/^I see "(.*)"$/, async (text: string) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^I see the error "(.*)"$/, async (code: keyof typeof errors) => {
    expect(await screen.findByText(errors[code])).toBeOnTheScreen();
  });

  then('I see my e-mail', async () => {
    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  then('I see the resend countdown', async () => {
    expect(await screen.findByText(/^Gửi lại mã sau \d+ giây$/)).toBeOnTheScreen();
  });

  then(/^there is no button "(.*)"$/, (name: string) => {
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  then(/^the field "(.*)" holds my e-mail$/, async (label: string) => {
    await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(email));
  });

  then(/^the password "(.*)" signs me in$/, async (password: string) => {
    const { data: actual } = await signIn({ ...callAs(), body: { email, password } });
    expect(actual.user.id).toBe(session.user.id);
  });

  then('my password no longer signs me in', async () => {
    const body = { email, password: TEST_PASSWORD };
    await expect(signIn({ ...callAs(), body })).rejects.toThrow('invalid_credentials');
  });

  then('the system settings open', () => {
    expect(services.system.openSettingsCount).toBe(1);
  });

  then("the dialer opens with the consultant's number", () => {
    expect(services.system.openedUrls).toEqual([`tel:${config.consultantPhone}`]);
  });

  then(/^a mail to the consultant opens with the subject "(.*)"$/, (subject: string) => {
    const expected = `mailto:${config.consultantEmail}?subject=${encodeURIComponent(subject)}`;
    expect(services.system.openedUrls).toEqual([expected]);
  });

  then("the clipboard holds the consultant's e-mail", async () => {
    expect(await getStringAsync()).toBe(config.consultantEmail);
  });
};

autoBindSteps(
  [loadFeature('tests/__features__/account.feature')],
  [setupSteps, actionSteps, outcomeSteps],
);
