export const isLoopback = (url: string): boolean =>
  /^https?:\/\/(\w+@)?(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/i.test(url);

/** Traffic to such an address either uses TLS or never leaves the machine. */
export const isEncryptedOrLocal = (url: string): boolean => /^https:\/\/[^\s/]+(\/\S*)?$/i.test(url) || isLoopback(url);
