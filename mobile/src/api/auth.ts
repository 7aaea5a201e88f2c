import {
  signedInSchema,
  type SignedIn,
  type SignInProof,
  type SignInRequest,
} from '@earshot/protocol';
import { z } from 'zod';
import { noContent, type Call } from './client';

export const requestSignInCode = (body: SignInRequest): Call<object> => ({
  method: 'POST',
  path: '/auth/request',
  body,
  reply: z.object({}),
  status: 202,
});

export const verifySignIn = (body: SignInProof): Call<SignedIn> => ({
  method: 'POST',
  path: '/auth/verify',
  body,
  reply: signedInSchema,
});

export const signThisPhoneOut: Call<void> = { method: 'POST', path: '/me/sign-out', ...noContent };
