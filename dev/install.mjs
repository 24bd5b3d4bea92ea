// Installs the packages when they are missing or older than their list. Plain Node, since it runs before they exist.
import { execSync } from 'node:child_process';
import { statSync, utimesSync } from 'node:fs';

const STAMP = 'node_modules/.package-lock.json';
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt(STAMP) < Math.max(changedAt('package.json'), changedAt('package-lock.json'))) {
  // The archive that `npm pack` writes has no lockfile.
  execSync(`npm ${changedAt('package-lock.json') ? 'ci' : 'install'} --include=dev --loglevel=error`, {
    stdio: 'inherit',
  });
  utimesSync(STAMP, new Date(), new Date());
}
