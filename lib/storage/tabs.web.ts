export function onOtherTabWrite(prefix: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === null || key.startsWith(prefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

// A page served without TLS has no locks. Two tabs may then both send a command, and the server acts on it once.
export const withTabLock = async (name: string, work: () => Promise<void>): Promise<void> =>
  window.isSecureContext ? navigator.locks.request(name, work) : work();
