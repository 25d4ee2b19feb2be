import type { Credentials } from '../features/accounts/credentials';
import type {
  RequestEmailCodeInput,
  VerifiedEmailCode,
  VerifyEmailCodeInput,
} from '../features/accounts/emailCode';
import type { CreateProfileInput, Language, Profile } from '../features/accounts/profile';
import type { Observer, Unsubscribe } from './subscription';

export type Account = { userId: string; email: string };

/** Every method rejects with an AppError. `language` selects the language of the e-mail sent. */
export type AuthService = {
  /** Reports the stored session first, then every change. */
  watchAccount: (listener: (account: Account | null) => void) => Unsubscribe;
  signUp: (credentials: Credentials, language: Language) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  requestEmailCode: (input: RequestEmailCodeInput) => Promise<void>;
  signInWithEmailCode: (
    input: VerifyEmailCodeInput,
  ) => Promise<Pick<VerifiedEmailCode, 'isPasswordRevoked'>>;
  /** Needs a sign-in within the last few minutes. */
  setPassword: (password: string) => Promise<void>;
  sendPasswordReset: (email: string, language: Language) => Promise<void>;
  signOut: () => Promise<void>;
};

export type ProfileChanges = Partial<
  Pick<Profile, 'displayName' | 'language' | 'theme' | 'pushToken'>
>;

export type ProfileService = {
  /** Reports null while the account has no profile. */
  watchProfile: (userId: string, observer: Observer<Profile | null>) => Unsubscribe;
  createProfile: (input: CreateProfileInput) => Promise<void>;
  updateProfile: (userId: string, changes: ProfileChanges) => Promise<void>;
  sendFeedback: (userId: string, text: string) => Promise<void>;
  /** Deletes the account on the server. A repeated call finishes an interrupted one. */
  deleteAccount: () => Promise<void>;
};
