import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts a sheet as open while it is rendered, and returns its id. */
export function useOpenSheet(): string {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return id;
}

/** Whether nothing covers a sheet or, without an id, the app itself. */
export const useIsTopmost = (sheetId?: string): boolean => useOpenSheets(({ ids }) => ids.at(-1) === sheetId);
