import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadPart } from '@/lib/offlineShell';

/**
 * Code that the web loads when it is first needed, or undefined until it is there. A failure goes to the error boundary.
 * Not React.lazy: React holds a Suspense fallback on screen for 300 ms.
 */
export function usePart<Part extends object>(load: (() => Promise<Part>) | null): Part | undefined {
  const { showBoundary } = useErrorBoundary();
  const [part, setPart] = useState<Part>();
  useEffect(() => {
    if (load) loadPart(load).then(setPart, showBoundary);
  }, [load, showBoundary]);
  return part;
}
