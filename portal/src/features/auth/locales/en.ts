export const en = {
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{length}} characters.',
  promise: {
    title: "The month's driving allowance, done in minutes",
    description:
      'Record trips on your phone. Complete them here, add the receipts, and send the report to your employer.',
  },
  signIn: {
    title: 'Sign in',
    description: 'Use the same account as in the app.',
    forgottenPassword: 'Forgotten it? Sign in with a code.',
    noAccount: 'New to Veilogg?',
  },
  register: {
    title: 'Create account',
    description: 'One account for the app and the portal.',
    hasAccount: 'Already have an account?',
  },
  codeSignIn: {
    title: 'Sign in with a code',
    description: 'We e-mail you a six-digit code. Afterwards you can set a new password in Settings.',
    submit: 'Send code',
    hasPassword: 'Remember it?',
    usePassword: 'Sign in with a password',
  },
  code: {
    title: 'Check your e-mail',
    description: 'Enter the six-digit code that was sent to {{email}}. A code is valid for 10 minutes.',
    label: 'Code',
    submit: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another address',
  },
};
