export const auth = {
  tagline: 'Every rep, mark and meet.\nWith or without a signal.',
  clubCode: 'Club code',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  noAccount: 'No account yet? Your club creates it.\nAsk your coach or club admin to add you.',
  haveCode: 'I have an activation code',
  forgotPassword: 'Forgot password',
  newPassword: 'New password',
  passwordHint: 'At least {{length}} characters.',
  activation: {
    title: 'Activate your account',
    message: 'Enter the code from your invitation or your coach, then choose a password.',
    code: 'Activation code',
    submit: 'Activate and sign in',
  },
  reset: {
    message: 'We’ll email you a code to choose a new password.',
    submit: 'Email me a code',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account in this club, a code is on its way. It works for one hour.',
    code: 'Code from the email',
    save: 'Save and sign in',
  },
  change: {
    title: 'Change password',
    message: 'Your other phones will be signed out of this club.',
    current: 'Current password',
    saved: 'Password changed',
  },
  clubPicker: {
    title: 'Choose a club',
    subtitle: 'You can switch at any time from More.',
    addClub: 'Sign in to another club',
  },
  errors: {
    already_activated: 'This account already has a password.',
    invalid_code: 'That code doesn’t work for this club and email. It may be used or expired.',
    invalid_credentials:
      'That club code, email and password don’t match. Check them and try again.',
    invalid_token: 'Sign in again to continue.',
    password_too_long:
      'That password is too long. Use up to 72 characters; accented letters count twice.',
    password_too_short: 'Use at least 8 characters.',
    session_expired: 'Sign in again to continue.',
    session_revoked: 'You were signed out. Sign in again to continue.',
    too_many_attempts: 'Too many tries. Wait 15 minutes and try again.',
    wrong_password: 'That isn’t your current password.',
  },
};
