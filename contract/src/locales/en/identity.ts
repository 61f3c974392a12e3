export const identity = {
  emailTaken: 'This address already has an account. Sign in instead.',
  wrongPassword: "The e-mail address or password isn't right.",
};
