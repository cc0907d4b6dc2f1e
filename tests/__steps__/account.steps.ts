import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import type { StepDefinitions } from 'jest-cucumber';

import { signIn, signOut, verifyCode } from '@/api/generated';
import { config } from '@/config';

import { callAs, createEmailAddress, getMailedCode, TEST_PASSWORD } from '../support/api';
import { pressButton, typeText } from '../support/interactions';
import { openAppSignedOut, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

const CODE_LABEL = 'Mã xác nhận';
const MAX_CODE_ATTEMPTS = 5;

/** The e-mail of a user who has no account yet, or the one that an account changes to. */
let newEmail: string | undefined;
let dateNowSpy: jest.SpyInstance | undefined;

afterEach(() => {
  newEmail = undefined;
  dateNowSpy?.mockRestore();
});

const getEmail = () => newEmail ?? scenario.session.user.email;

async function readMailedCode(): Promise<string> {
  return (await getMailedCode(getEmail())) ?? '';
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

const accountSteps: StepDefinitions = ({ given, when, then }) => {
  given(/^I have (?:no account|a new e-mail)$/, () => {
    newEmail = createEmailAddress();
  });

  given('my e-mail is verified', async () => {
    await verifyCode({
      ...callAs(scenario.session),
      body: { email: getEmail(), code: await readMailedCode() },
    });
  });

  given('no app opens links', () => {
    scenario.services.system.canOpenUrls = false;
  });

  when(/^I switch "(.*)"$/, async (name: string) => {
    fireEvent.press(await screen.findByRole('switch', { name }));
  });

  when(/^I type my e-mail into "(.*)"$/, (label: string) => typeText(label, getEmail()));

  when(/^I type my password into "(.*)"$/, (label: string) => typeText(label, TEST_PASSWORD));

  when('I enter my e-mail and password', async () => {
    await screen.findByRole('button', { name: 'Tạo tài khoản' });
    await typeText('E-mail', getEmail());
    await typeText('Mật khẩu', TEST_PASSWORD);
  });

  when('I paste my e-mail with invisible characters', () =>
    typeText('E-mail', addInvisibleCharacters(getEmail())),
  );

  when(/^I request a code with "(.*)"$/, async (buttonName: string) => {
    await openAppSignedOut();
    await typeText('E-mail', getEmail());
    await pressButton(buttonName);
    await pressButton('Gửi mã');
    await scenario.app.waitForPathname('/code');
  });

  when('I enter the mailed code', () => enterCode());

  when('I enter a wrong code', () => enterCode(createWrongCode));

  when('I paste the mailed code with invisible characters', () =>
    enterCode(addInvisibleCharacters),
  );

  when("the code's attempts are used up", async () => {
    const body = { email: getEmail(), code: createWrongCode(await readMailedCode()) };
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

  when(/^my session is revoked as I press "(.*)"$/, async (name: string) => {
    const button = screen.getByRole('button', { name });
    await signOut(callAs(scenario.session));
    fireEvent.press(button);
  });

  then('I see my e-mail', async () => {
    expect(await screen.findByText(getEmail())).toBeOnTheScreen();
  });

  then('I see the resend countdown', async () => {
    expect(await screen.findByText(/^Gửi lại mã sau \d+ giây$/)).toBeOnTheScreen();
  });

  then(/^the field "(.*)" holds my e-mail$/, async (label: string) => {
    await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(getEmail()));
  });

  then(/^the password "(.*)" signs me in$/, async (password: string) => {
    const { data: actual } = await signIn({ ...callAs(), body: { email: getEmail(), password } });
    expect(actual.user.id).toBe(scenario.session.user.id);
  });

  then('my password no longer signs me in', async () => {
    const body = { email: getEmail(), password: TEST_PASSWORD };
    await expect(signIn({ ...callAs(), body })).rejects.toThrow('invalid_credentials');
  });

  then("the dialer opens with the consultant's number", () => {
    expect(scenario.services.system.openedUrls).toEqual([`tel:${config.consultantPhone}`]);
  });

  then(/^a mail to the consultant opens with the subject "(.*)"$/, (subject: string) => {
    const expected = `mailto:${config.consultantEmail}?subject=${encodeURIComponent(subject)}`;
    expect(scenario.services.system.openedUrls).toEqual([expected]);
  });

  then("the clipboard holds the consultant's e-mail", async () => {
    expect(await getStringAsync()).toBe(config.consultantEmail);
  });
};

bindFeature('account', accountSteps);
