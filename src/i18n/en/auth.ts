import type { Translation } from '../Translation';
import type { auth as source } from '../vi/auth';

export const auth: Translation<typeof source> = {
  appName: 'Gửi Xa',
  tagline: 'Check your goods, compare prices and ship abroad from your phone.',
  languageNames: {
    vi: 'Tiếng Việt',
    en: 'English',
  },
  email: 'E-mail',
  emailPlaceholder: 'e.g. lan@shop.vn',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: {
    title: 'Sign in',
    forgotPassword: 'Forgot password?',
    useCode: 'E-mail me a code',
    noAccount: 'No account yet?',
  },
  signUp: {
    title: 'Sign up',
    introTitle: 'Ship abroad with ease',
    introMessage: 'See what you can send, compare three prices and follow each step.',
    submit: 'Create account',
    hasAccount: 'Already have an account?',
  },
  requestCode: {
    signIn: {
      title: 'Sign in with a code',
      introTitle: 'No password needed',
      introMessage: 'We e-mail you a 6-digit code. It works even if you have no account yet.',
    },
    resetPassword: {
      title: 'Forgot password',
      introTitle: 'Get back in',
      introMessage: 'We will send you a 6-digit code to set a new password.',
    },
    submit: 'Send code',
  },
  code: {
    title: 'Enter your code',
    instruction: 'Enter the 6-digit code sent to',
    label: 'One-time code',
    hint: 'No code yet? Check your spam folder too.',
    submit: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
  },
  newPassword: {
    title: 'Choose a new password',
    introTitle: 'Keep your account safe',
    resetMessage: 'The code is right. Choose a new password for your next sign-in.',
    revokedMessage:
      'Your old password was set before this e-mail was verified, so it no longer works. Choose a new one.',
    current: 'Current password',
    currentHint: 'If you forgot it, sign out and choose “Forgot password?”.',
    label: 'New password',
    submit: 'Save password',
    skip: 'Not now',
    saved: 'New password saved',
  },
};
