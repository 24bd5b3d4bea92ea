export const SESSION_KEY = 'readymile:session';

/** Offline with an expired token the SDK names no user, so the app remembers who was signed in. */
export const USER_KEY = 'readymile:user';
