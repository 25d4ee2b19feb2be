import { create } from 'zustand';

/** Carries the name from the sign-up form to the profile, which is created after the account. */
export const useSignUpStore = create<{ email: string; displayName: string }>()(() => ({
  email: '',
  displayName: '',
}));
