import type { Page } from '@playwright/test';

import {
  createAccount,
  createAccountWithoutProfile,
  getMailedCode,
  SENDER_ADDRESS,
} from '../../tests/support/api';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import {
  pressAndWaitForText,
  pressButton,
  scrollToText,
  waitForText,
} from '../support/interactions';

const LONG_PROFILE = {
  full_name: 'Công Tằng Tôn Nữ Nguyễn Thị Phương Quỳnh',
  company: 'Công ty TNHH Thương mại Xuất nhập khẩu Mây Tre Đan Hội An',
  default_address: { ...SENDER_ADDRESS, line: '128/45/7 Nguyễn Thị Minh Khai, phường Hải Châu' },
};

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openCodeScreen({ openApp, t }: ScreenContext) {
  const { email } = (await createAccountWithoutProfile()).user;
  const page = await openApp({ url: '/request-code' });
  await getField(page, t('auth:email')).fill(email);
  await getButton(page, t('auth:requestCode.submit')).click();
  const codeField = getField(page, t('auth:code.label'));
  await codeField.waitFor();
  return { page, codeField, email };
}

/** Opens `url` as a new account, and waits for the button that `buttonName` names. */
async function openSignedIn({ openApp }: ScreenContext, url: string, buttonName: string) {
  const page = await openApp({ session: await createAccount(LONG_PROFILE), url });
  await getButton(page, buttonName).waitFor();
  return page;
}

async function openProfileSheet(context: ScreenContext, buttonName: string) {
  const page = await openSignedIn(context, '/profile', buttonName);
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  return page;
}

describeScreens('auth', {
  async 'sign in'({ openApp, t }) {
    const page = await openApp();
    await getField(page, t('auth:email')).fill('lan.nguyen@example.com');
    return page;
  },
  async 'sign in refused'({ openApp, t }) {
    const page = await openApp();
    await getField(page, t('auth:email')).fill((await createAccount()).user.email);
    await getField(page, t('auth:password')).fill('sai mật khẩu');
    return pressAndWaitForText(page, t('auth:signIn.title'), t('errors:invalid_credentials'));
  },
  async 'sign up submitting'({ openApp, t }) {
    const page = await openApp({ url: '/sign-up' });
    await holdRequests(page, '/auth/sign-up');
    await getField(page, t('auth:email')).fill('lan.nguyen@example.com');
    await getField(page, t('auth:password')).fill('mật khẩu mới');
    return pressButton(page, t('auth:signUp.submit'));
  },
  async 'sign in offline'({ openApp, t }) {
    const page = await openApp();
    await getField(page, t('auth:email')).waitFor();
    await setAirplaneMode(page, true);
    await page.getByText(t('offline.title')).waitFor();
    return page;
  },
  async 'sign up errors'({ openApp, t }) {
    const page = await openApp({ url: '/sign-up' });
    await getField(page, t('auth:email')).fill('lan.nguyen@example');
    await getField(page, t('auth:password')).fill('1234');
    await getButton(page, t('auth:signUp.submit')).click();
    await page.getByText(t('errors:invalid_email')).waitFor();
    return page;
  },
  async 'forgot password'({ openApp, t }) {
    const page = await openApp({ url: '/request-code?purpose=resetPassword' });
    await getButton(page, t('auth:requestCode.submit')).waitFor();
    return page;
  },
  async 'wrong code'(context) {
    const { page, codeField } = await openCodeScreen(context);
    await codeField.fill('482913');
    await page.getByText(context.t('errors:invalid_code')).waitFor();
    return page;
  },
  async 'new password'(context) {
    const { page, codeField, email } = await openCodeScreen(context);
    await codeField.fill((await getMailedCode(email)) ?? '');
    await getButton(page, context.t('auth:newPassword.skip')).waitFor();
    return page;
  },
  async 'new password failed'(context) {
    const { t } = context;
    const { page, codeField, email } = await openCodeScreen(context);
    await codeField.fill((await getMailedCode(email)) ?? '');
    await getField(page, t('auth:newPassword.label')).fill('mật khẩu mới');
    await refuseRequests(page, '/me/password');
    return pressAndWaitForText(page, t('auth:newPassword.submit'), t('errors:service_unavailable'));
  },
  async 'profile setup'({ openApp, t }) {
    const page = await openApp({ session: await createAccountWithoutProfile() });
    await getButton(page, t('profile:setup.submit')).waitFor();
    return page;
  },
});

describeScreens('profile', {
  overview: (context) => openSignedIn(context, '/profile', context.t('profile:edit.title')),
  async 'minimal profile'({ openApp, t }) {
    const session = await createAccount({ default_address: undefined });
    const page = await openApp({ session, url: '/profile' });
    await pressButton(page, t('profile:edit.title'));
    return pressAndWaitForText(page, t('actions.save'), t('profile:edit.saved'));
  },
  async settings(context) {
    const buttonName = context.t('profile:deletion.action');
    const page = await openSignedIn(context, '/profile', buttonName);
    await getButton(page, buttonName).evaluate((button) => button.scrollIntoView());
    return page;
  },
  async 'push denied'(context) {
    const page = await openSignedIn(context, '/profile', context.t('profile:edit.title'));
    await page.evaluate(() => {
      fakeServices.push.isPermissionGranted = false;
    });
    // The app asks for the permission again when it reconnects.
    await setAirplaneMode(page, true);
    await waitForText(page, context.t('offline.title'));
    await setAirplaneMode(page, false);
    return scrollToText(page, context.t('profile:push.denied'));
  },
  async 'discard question'(context) {
    const page = await openSignedIn(context, '/profile', context.t('profile:edit.title'));
    await getButton(page, context.t('profile:edit.title')).click();
    await page.getByRole('textbox').first().fill('Ngọc Lan');
    await getButton(page, context.t('actions.back')).click();
    await page.getByRole('dialog').waitFor();
    return page;
  },
  'verify e-mail': (context) => openProfileSheet(context, context.t('profile:verification.action')),
  'sign out': (context) => openProfileSheet(context, context.t('profile:signOut.action')),
  'delete account': (context) => openProfileSheet(context, context.t('profile:deletion.action')),
  async 'code not sent'(context) {
    const { t } = context;
    const page = await openSignedIn(context, '/profile', t('profile:verification.action'));
    await refuseRequests(page, '/auth/code', 429, 'code_rate_limited');
    return pressAndWaitForText(
      page,
      t('profile:verification.action'),
      t('errors:code_rate_limited'),
    );
  },
  async 'account deletion failed'(context) {
    const { t } = context;
    const page = await openProfileSheet(context, t('profile:deletion.action'));
    await refuseRequests(page, '/me');
    return pressAndWaitForText(
      page,
      t('profile:deletion.confirm'),
      t('errors:service_unavailable'),
    );
  },
  edit: (context) => openSignedIn(context, '/profile/edit', context.t('actions.save')),
  'change e-mail': (context) =>
    openSignedIn(context, '/profile/email', context.t('auth:requestCode.submit')),
  'change password': (context) =>
    openSignedIn(context, '/profile/password', context.t('auth:newPassword.submit')),
  licences: (context) => openSignedIn(context, '/profile/licences', context.t('actions.back')),
  contact: (context) =>
    openSignedIn(context, '/contact?order_code=UC-270108-0042', context.t('contact:phone.action')),
  async 'no mail app'(context) {
    const page = await openSignedIn(context, '/contact', context.t('contact:email.action'));
    await page.evaluate(() => {
      fakeServices.system.canOpenUrls = false;
    });
    await getButton(page, context.t('contact:email.action')).click();
    await page.getByText(context.t('contact:email.unavailable')).waitFor();
    return page;
  },
});
