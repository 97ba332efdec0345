import { codeRequestSchema, codeSignInSchema, passwordSignInSchema } from '#rules/account/schemas.js';
import * as auth from '../controllers/auth.controller.js';

export default [
  {
    method: 'post',
    path: '/auth/code',
    access: 'guest',
    summary: 'Email a sign-in code',
    status: 204,
    body: codeRequestSchema,
    handle: auth.requestCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    access: 'guest',
    summary: 'Sign in with a code. The first one creates the account',
    body: codeSignInSchema,
    handle: auth.verifyCode,
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'guest',
    summary: 'Sign in with a password',
    body: passwordSignInSchema,
    handle: auth.verifyPassword,
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'visitor',
    summary: 'Revoke this token',
    status: 204,
    handle: auth.signOut,
  },
];
