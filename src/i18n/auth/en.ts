export const en = {
  signIn: {
    title: 'Welcome to Ruri',
    message: 'Sign in or create an account.\nNo password needed.',
    email: 'Email address',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Enter an email address, such as name@example.com',
    sendLink: 'Send sign-in link',
    enterCode: 'Enter a code',
    or: 'or',
    apple: 'Sign in with Apple',
    google: 'Sign in with Google',
    providerFailed: 'Could not sign in. Try again, or use your email address.',
    consent: 'By continuing, you agree to:',
  },
  code: {
    title: 'Check your email',
    message: 'Tap the link in the email,\nor enter its six-digit code.',
    sentTo: 'Sent to',
    editEmail: 'Edit email address',
    label: 'Verification code',
    resend: 'Resend email',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'We sent you a new email',
    hint: 'No email? Check your spam folder.',
  },
  link: {
    verifying: 'Signing you in…',
    failed: 'Could not sign you in',
    sign_in_link_expired: 'This link has expired',
    sign_in_link_used: 'This link has already been used',
    sign_in_link_invalid: 'This link is not valid',
    requestNew: 'Get a new link',
    alreadySignedIn: 'You are already signed in',
    stay: 'Stay signed in',
    switchAccount: 'Sign out and use this link',
  },
  errors: {
    too_many_sign_in_requests:
      'Too many emails were requested. Use the latest one, or try again in {{retryAfterMinutes}} min.',
    sign_in_link_expired: 'A sign-in link works for 15 minutes.',
    sign_in_link_used: 'Each link and code works only once.',
    sign_in_link_invalid: 'It may be incomplete or out of date.',
    sign_in_code_incorrect:
      'That code is not correct. Attempts left: {{remainingAttemptCount}}',
    sign_in_code_expired:
      'This code no longer works. Resend the email to get a new one.',
    identity_provider_disabled:
      'This sign-in method is unavailable. Use your email address.',
    identity_token_invalid: 'Could not confirm your account. Please try again.',
    identity_needs_email_sign_in:
      'To keep this account safe, please sign in with your email address.',
  },
};
