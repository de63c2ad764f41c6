export const accounts = {
  welcome: {
    tagline: 'Take orders, print and deliver, all from your shop counter.',
    books: 'Books',
    stationery: 'Stationery',
    printing: 'Printing',
    buying: 'Here to buy?',
    customerApp: 'Get the customer app',
  },
  createAccount: 'Create account',
  step: 'Step %{step} of %{steps}',
  sendCode: 'Send the code',

  passcode: 'Passcode',
  newPasscode: 'New passcode',
  passcodeAgain: 'Confirm passcode',
  passcodeHint: '%{min} to %{max} letters or digits',

  signIn: {
    action: 'Sign in',
    title: 'Welcome back',
    subtitle: 'Sign in to your shop.',
    forgot: 'Forgot passcode?',
    noAccount: 'New to Warraq?',
  },
  account: {
    title: 'Create your account',
    subtitle: 'You will sign in with this number and passcode.',
    haveAccount: 'Already have an account?',
  },
  shop: {
    title: 'Your shop',
    subtitle: 'Customers see this once we have approved it.',
    name: 'Shop name',
    landmark: 'Nearest landmark',
    location: 'Shop location',
    pin: {
      searching: 'Finding your location…',
      device: 'This is where you are now. Move the pin if the shop is elsewhere.',
      baghdad: 'The pin is on central Baghdad. Move it to your shop.',
      seller: 'Drivers will collect orders here.',
    },
  },
  code: {
    title: 'Enter the code',
    subtitle: 'We sent it by SMS to %{phone}',
    label: 'SMS code',
    resendIn: 'You can ask for another code in %{time}',
    resend: 'Send another code',
    resent: 'A new code is on its way',
  },
  reset: {
    title: 'Forgot your passcode?',
    subtitle: 'We will send a code to the number that you sign in with.',
    passcodeTitle: 'Choose a new passcode',
    passcodeSubtitle: 'This signs your shop out on every other phone.',
    save: 'Save and sign in',
  },
};
