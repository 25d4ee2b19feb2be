import { customAlphabet } from 'nanoid/non-secure';

const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a unique id that is valid in a Firestore path. It is not a secret. */
export const createId: () => string = customAlphabet(ID_ALPHABET, 20);
