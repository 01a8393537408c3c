import { MIN_PASSWORD_LENGTH } from '@lotwarden/rules/schemas/fields.js';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CURRENT_PASSWORD_INPUT = { secure: true, autoComplete: 'current-password' };

export const NEW_PASSWORD_INPUT = {
  secure: true,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words make a strong one.`,
};
