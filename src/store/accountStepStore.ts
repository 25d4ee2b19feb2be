import { create } from 'zustand';

type AccountSteps = {
  /** The address of the account whose password a code sign-in has just revoked. */
  passwordOfferEmail: string | null;
  /** The account that this phone is deleting. It stays set when the profile disappears. */
  deletingUserId: string | null;
};

/** Steps that replace the signed-in app until they end. */
export const useAccountStepStore = create<AccountSteps>()(() => ({
  passwordOfferEmail: null,
  deletingUserId: null,
}));
