import type { Translation } from '../Translation';
import type { profile as source } from '../vi/profile';

export const profile: Translation<typeof source> = {
  role: {
    sender: 'Sender',
    staff: 'Consultant',
  },
  noAddress: 'No default sender address yet',
  version: 'Gửi Xa · Version {{version}}',
  sections: {
    signIn: 'Sign-in and security',
    app: 'App',
  },
  links: {
    addresses: 'Saved addresses',
    scans: 'Past scans',
  },
  setup: {
    title: 'Your details',
    introTitle: 'Welcome!',
    introMessage: 'Fill this in once, and every order starts with your sender details.',
    submit: 'Save and start',
  },
  form: {
    fullName: 'Full name',
    phone: 'Phone number',
    phoneHint: 'A consultant calls this number about your orders.',
    invalidPhone: 'Enter a Vietnamese number, such as 090 123 4567.',
    company: 'Shop or company name',
    optional: 'Optional',
    address: 'Default sender address',
    addressHint: 'Fills in the pickup address when you book.',
  },
  edit: {
    title: 'Edit details',
    note: 'Changes apply to new orders. Existing orders keep their details.',
    saved: 'Details saved',
  },
  verification: {
    title: 'Verify your e-mail',
    message: 'Your e-mail is not verified yet.',
    action: 'Enter code',
    done: 'E-mail verified',
  },
  email: {
    title: 'Change e-mail',
    introTitle: 'Use a new e-mail',
    introMessage:
      'We send a 6-digit code to the new address. Your orders and addresses stay as they are.',
    label: 'New e-mail',
    saved: 'E-mail changed',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    none: 'You sign in with e-mailed codes',
    message: 'Saving signs your account out on every other phone.',
  },
  language: {
    title: 'Language',
    hint: 'For the app, notifications and e-mail',
  },
  push: {
    denied: 'Notifications are off. Updates still appear on each order’s timeline.',
    openSettings: 'Open Settings',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out on this phone?',
    message: 'Your orders stay in your account. An unfinished booking on this phone is discarded.',
    confirm: 'Sign out now',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'This cannot be undone.',
    ordersTitle: 'Open orders are cancelled',
    ordersMessage: 'Even those in transit. Consultants are told.',
    dataTitle: 'All your data is deleted',
    dataMessage: 'Your details, orders, addresses, scan photos and chats.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Account deleted',
  },
  licences: {
    title: 'Licences and data sources',
    customs: {
      title: 'Customs rules',
      message:
        'Compiled by an AI model, not reviewed by a customs broker, and for reference only. A rule that has a source names its authority.',
    },
    places: {
      title: 'Cities and postcodes',
      message:
        'Contains data from these sources, filtered and modified. Vietnamese place names were added by an AI model.',
    },
    design: {
      title: 'Type and images',
      message: 'The typeface, icons, flags and country names.',
    },
    libraries: {
      title: 'Open-source software',
      message: 'The main libraries that the app is built with.',
    },
  },
};
