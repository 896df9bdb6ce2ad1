import { z } from 'zod';
import {
  changePasswordInput,
  confirmInput,
  forgotPasswordInput,
  resetPasswordInput,
  signInInput,
  signUpInput,
  tokenAnswer,
} from '@linteau/core/accounts.js';
import {
  changePassword,
  checkCredentials,
  confirmSignUp,
  forgotPassword,
  hashGivenPassword,
  resetPassword,
  signIn,
  signOut,
  signUp,
} from './auth.js';
import { LIMITS } from './limits.js';

const nothing = z.object({});
const open = { method: 'POST', access: 'public' };
const mailsCode = { ...open, limits: [LIMITS.perAddress, LIMITS.codesMailed], answer: nothing };
const givesToken = { ...open, limits: [LIMITS.perAddress, LIMITS.codesTried], secret: true, answer: tokenAnswer };

export const authRoutes = [
  {
    ...mailsCode,
    url: '/auth/sign-up',
    summary: 'Mails a six-digit code that confirms a new account',
    body: signUpInput,
    prepare: hashGivenPassword,
    handler: signUp,
  },
  {
    ...givesToken,
    url: '/auth/confirm',
    summary: 'Makes the account and signs in',
    body: confirmInput,
    prepare: hashGivenPassword,
    handler: confirmSignUp,
  },
  {
    ...givesToken,
    url: '/auth/sign-in',
    summary: 'Signs in',
    limits: [LIMITS.perAddress, LIMITS.signIns],
    body: signInInput,
    prepare: checkCredentials,
    handler: signIn,
  },
  {
    ...mailsCode,
    url: '/auth/forgot-password',
    summary: 'Mails a code that resets the password',
    body: forgotPasswordInput,
    handler: forgotPassword,
  },
  {
    ...givesToken,
    url: '/auth/reset-password',
    summary: 'Sets a new password, ends every other sign-in and signs in',
    body: resetPasswordInput,
    prepare: hashGivenPassword,
    handler: resetPassword,
  },
  {
    method: 'POST',
    url: '/auth/change-password',
    summary: 'Sets a new password, and ends every other sign-in',
    access: 'user',
    limits: [LIMITS.passwordsTried],
    body: changePasswordInput,
    answer: nothing,
    prepare: hashGivenPassword,
    handler: changePassword,
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Ends this sign-in',
    access: 'user',
    answer: nothing,
    handler: signOut,
  },
];
