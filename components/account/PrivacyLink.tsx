import type { ReactNode } from 'react';
import { Link } from '@/components/design/Link';
import { settings } from '@/lib/settings';

export function PrivacyLink(): ReactNode {
  if (!settings.privacyUrl) return null;
  return (
    <Link href={settings.privacyUrl} className="self-center p-3">
      Privacy policy
    </Link>
  );
}
