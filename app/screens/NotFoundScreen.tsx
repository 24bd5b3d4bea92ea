import type { ReactNode } from 'react';
import { Header } from '@/components/common/Header';
import { NotAvailable } from '@/components/shared/Unloaded';

export function NotFoundScreen(): ReactNode {
  return (
    <>
      <Header title="Readymile" />
      <NotAvailable />
    </>
  );
}
