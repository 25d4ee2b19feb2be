import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type UserCredential,
} from 'firebase/auth';
import type { Credentials } from '../../features/accounts/credentials';
import type { VerifiedEmailCode } from '../../features/accounts/emailCode';
import { AppError, getErrorReason } from '../../features/errors/AppError';
import type { AuthService } from '../accounts';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';

export function createAuthService({ auth, callFunction }: FirebaseClient): AuthService {
  /** Signs in if the account exists with these credentials, as it does after a lost response. */
  async function createUser({ email, password }: Credentials): Promise<UserCredential> {
    try {
      return await awaitRequest(createUserWithEmailAndPassword(auth, email, password));
    } catch (error) {
      if (getErrorReason(error) !== 'emailInUse') throw error;
      return awaitRequest(signInWithEmailAndPassword(auth, email, password)).catch(() =>
        Promise.reject(error),
      );
    }
  }

  return {
    watchAccount: listener =>
      onAuthStateChanged(auth, user =>
        listener(user && { userId: user.uid, email: user.email ?? '' }),
      ),

    signUp: async (credentials, language) => {
      auth.languageCode = language;
      const { user } = await createUser(credentials);
      if (user.emailVerified) return;
      sendEmailVerification(user).catch(error =>
        console.warn('Sending the verification e-mail failed.', error),
      );
    },

    signIn: async ({ email, password }) => {
      await awaitRequest(signInWithEmailAndPassword(auth, email, password));
    },

    requestEmailCode: input => callFunction('requestEmailCode', input),

    signInWithEmailCode: async input => {
      const { token, isPasswordRevoked } = await callFunction<VerifiedEmailCode>(
        'verifyEmailCode',
        input,
      );
      await awaitRequest(signInWithCustomToken(auth, token));
      return { isPasswordRevoked };
    },

    setPassword: async password => {
      if (!auth.currentUser) throw new AppError('signedOut');
      await awaitRequest(updatePassword(auth.currentUser, password));
    },

    sendPasswordReset: async (email, language) => {
      auth.languageCode = language;
      try {
        await awaitRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address gets the same result, so the form reveals no account.
        if (getErrorReason(error) !== 'wrongCredentials') throw error;
      }
    },

    signOut: () => awaitRequest(signOut(auth)),
  };
}
