import { createContext } from 'react';

/** True in a sheet that is covered or has only just come to the top. Its buttons are disabled meanwhile. */
export const Settling = createContext(false);
