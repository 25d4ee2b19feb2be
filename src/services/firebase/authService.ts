import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import type { VerifiedEmailCode } from '../../features/accounts/emailCode';
import { AppError, getErrorReason } from '../../features/errors/AppError';
import type { AuthService } from '../accounts';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';

export function createAuthService({ auth, callFunction }: FirebaseClient): AuthService {
  return {
    watchAccount: listener =>
      onAuthStateChanged(auth, user =>
        listener(user && { userId: user.uid, email: user.email ?? '' }),
      ),

    signUp: async ({ email, password }, language) => {
      auth.languageCode = language;
      const { user } = await awaitRequest(createUserWithEmailAndPassword(auth, email, password));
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
