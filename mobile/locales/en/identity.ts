export const identity = {
  tagline: 'Books, stores and people in one place',
  email: 'E-mail',
  password: 'Password',
  yourName: 'Your name',
  passwordHint: 'At least 8 characters.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signUp: 'Create an account',
  newHere: 'New here?',
  haveAccount: 'Already have an account?',
};
