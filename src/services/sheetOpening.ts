import { createContext } from 'react';

/** True inside a BottomSheet until its opening animation ends. */
export const IsSheetOpeningContext = createContext(false);
