import { createContext } from 'react';

/** What Enter does in the text fields of a form. */
export const EnterKey = createContext<(() => void) | undefined>(undefined);
