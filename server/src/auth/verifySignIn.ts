import type { SignInProof, SignInRequest, SignedIn } from '@earshot/protocol';
import { findOrCreateUser, readAccount } from '../account/queries';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { handPlacesTo } from '../places/queries';
import { textableNumber } from '../sms/textableNumber';
import { isEmail, spendSignInCode, spendSignInLink } from './signInCodes';
import { signPhoneIn } from './signIns';

export const addressOf = (
  context: Context,
  { email, phone, regionCode }: SignInRequest,
): string => {
  if (email) return email;
  if (phone !== undefined) return textableNumber(context.settings, phone, regionCode, 'phone');
  throw new Refusal('invalid', 'Enter your email address or phone number.', 'email');
};

const provenAddress = async (context: Context, proof: SignInProof): Promise<string> => {
  if (proof.linkToken) return spendSignInLink(context, proof.linkToken);
  const address = addressOf(context, proof);
  if (!proof.code) throw new Refusal('invalid', 'Enter the code.', 'code');
  await spendSignInCode(context, address, proof.code);
  return address;
};

/** The first sign-in with an address makes its account. */
export const verifySignIn = async (context: Context, proof: SignInProof): Promise<SignedIn> => {
  const address = await provenAddress(context, proof);
  const now = context.now();
  const signedIn = await context.db.transaction().execute(async db => {
    const userId = await findOrCreateUser(db, isEmail(address) ? 'email' : 'phone', address, now);
    const phone = { userId, deviceId: proof.deviceId, name: proof.deviceName ?? 'Phone' };
    const { phoneId, token } = await signPhoneIn(db, phone, now);
    await handPlacesTo(db, { userId, phoneId }, now);
    return { token, user: await readAccount(db, { userId, phoneId }) };
  });
  // Signing in again on a device ends its old token, and so that token's socket.
  await context.push.accountChanged(signedIn.user.id);
  return signedIn;
};
