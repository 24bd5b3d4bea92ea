// The web navigator uses no gestures, so the web build leaves the library out.
export {};
