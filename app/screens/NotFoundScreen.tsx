import type { ReactNode } from 'react';
import { NotAvailable } from '@/components/connected/Unloaded';
import { Header } from '@/components/design/Header';

export function NotFoundScreen(): ReactNode {
  return (
    <>
      <Header title="Readymile" />
      <NotAvailable />
    </>
  );
}
