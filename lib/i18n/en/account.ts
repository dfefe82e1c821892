export const signIn = {
  title: 'Sign in',
  tagline: 'Try first.\nThe solution comes after.',
  byEmail: 'E-mail',
  byPhone: 'Phone',
  email: 'E-mail address',
  password: 'Password',
  showPassword: 'Show what you type',
  hidePassword: 'Hide what you type',
  forgot: 'Forgot your password?',
  resetSent: 'If {{email}} has an account, a link to change the password was just sent there.',
  firstVisit: 'First visit? Your account will be created.',
  country: 'Country',
  number: 'Phone number',
  numberHint: 'You will get a code by SMS.',
  code: 'Code from the SMS',
  codeSent: 'Sent to {{number}}. Good for {{limits.phoneCode.minutesValid}} minutes.',
  resend: 'Send a new code',
  resendIn: 'New code in {{time}}',
  changeNumber: 'Change the number',
  useEmail: 'Use e-mail',
};

export const countries = {
  SN: 'Senegal',
  CI: 'Côte d’Ivoire',
  BJ: 'Benin',
  BF: 'Burkina Faso',
  GN: 'Guinea',
  ML: 'Mali',
  MR: 'Mauritania',
  NE: 'Niger',
  TG: 'Togo',
  CM: 'Cameroon',
  CF: 'Central African Republic',
  TD: 'Chad',
  CG: 'Congo',
  CD: 'DR Congo',
  GA: 'Gabon',
  BI: 'Burundi',
  DJ: 'Djibouti',
  KM: 'Comoros',
  MG: 'Madagascar',
  MA: 'Morocco',
  DZ: 'Algeria',
  TN: 'Tunisia',
  HT: 'Haiti',
  FR: 'France',
};

export const setup = {
  title: 'Tell us about you',
  subtitle: 'You will see the exercises of your grade.',
  name: 'Your first name',
  grade: 'Your grade',
  track: 'Your track',
  chooseTrack: 'Choose',
  changeLater: 'You can change all this in your profile.',
  start: 'Get started',
  notYou: 'Not you?',
};

export const profile = {
  title: 'Profile',
  edit: 'Edit',
  editTitle: 'Your profile',
  workStays: 'If you change grade, all your work is kept.',
  saved: 'Profile saved.',
  leave: {
    title: 'Leave without saving?',
    warning: 'Your changes will be lost.',
    stay: 'Stay',
    confirm: 'Leave anyway',
  },
  done_one: 'exercise done',
  done_other: 'exercises done',
  unlocked_one: 'solution unlocked',
  unlocked_other: 'solutions unlocked',
  console: 'Editor console',
  help: 'Need help?',
  whatsApp: 'WhatsApp',
  email: 'E-mail',
  website: 'Website',
  noAppFor: 'No app can open it. You will find us at {{address}}',
  account: 'Your account',
  signOut: 'Sign out',
  signOutOffline: 'You are offline: you will need a network to sign in again.',
  signOutUnsent:
    'Some of your work is not sent yet. It stays on this phone and will go when you next sign in.',
  signOutAnyway: 'Sign out anyway',
};

export const deletion = {
  title: 'Delete my data',
  warning: 'Your account, your time, your solutions and your likes will be erased for good.',
  prompt: 'Type DELETE to confirm',
  confirm: 'Delete for good',
  done: 'Your data has been deleted.',
};

export const privacy = {
  title: 'Your data',
  account: {
    title: 'Your account',
    text: 'Your e-mail address or number, your first name, your grade and your track. Neither other students nor editors see them.',
  },
  work: {
    title: 'Your work',
    text: 'The exercises you opened, the time spent, and what you finished, liked, shared or reported. Others see only totals, and editors read your reports without your name.',
  },
  phone: {
    title: 'On this phone',
    text: 'What you have opened, so that you can work offline. Another student who signs in here does not see it.',
  },
  crashes: {
    title: 'If the app fails',
    text: 'We may get a technical report, without your name or anything you typed.',
  },
  erase: {
    title: 'Erasing it all',
    text: 'In your profile, choose “Delete my data”. Only the totals and your reports remain, with no link to you.',
  },
};
