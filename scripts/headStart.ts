import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { USER_KEY } from '@/lib/auth/keys';

/** Makes the page ask at once for what its first script would ask for only after it has run. */
export function addHeadStart(folder: string, serverUrl: string): void {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });

  function addressOf(name: RegExp): string {
    const file = files.find((path) => name.test(path));
    if (!file) throw new Error(`The web build has no file that matches ${name}`);
    return `/${file.replaceAll(sep, '/')}`;
  }

  const signedIn = { rel: 'preload', as: 'script', href: addressOf(/SignedIn-\w+\.js$/) };
  const tags = `
    <link rel="preconnect" href="${new URL(serverUrl).origin}" crossorigin />
    <script>
      if (localStorage.getItem('${USER_KEY}'))
        document.head.append(Object.assign(document.createElement('link'), ${JSON.stringify(signedIn)}));
    </script>
    <link rel="preload" as="font" href="${addressOf(/FontAwesome\.\w+\.ttf$/)}" fetchpriority="low" crossorigin />`;
  // Ahead of the style sheet, for which a script would have to wait.
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</title>', `</title>${tags}`));
}
