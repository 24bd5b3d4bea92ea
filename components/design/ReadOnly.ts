import { createContext } from 'react';

/** Under `<ReadOnly value>`, inputs take no input and buttons are disabled. A sheet's footer is exempt. */
export const ReadOnly = createContext(false);
