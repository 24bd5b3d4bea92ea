import type { ReactNode } from 'react';
import { create } from 'zustand';

export type OpenSheet = { id: string; title: string; onClose(): void; layer: ReactNode };

/** From the bottom layer to the top one. */
export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Puts a new sheet on top, or redraws an open one in its place. */
export const drawSheet = (sheet: OpenSheet): void =>
  useOpenSheets.setState(({ sheets }) => ({
    sheets: sheets.some(({ id }) => id === sheet.id)
      ? sheets.map((open) => (open.id === sheet.id ? sheet : open))
      : [...sheets, sheet],
  }));

export const removeSheet = (id: string): void =>
  useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open.id !== id) }));

export const closeTopSheet = (): void => useOpenSheets.getState().sheets.at(-1)?.onClose();

/** Closes each as its Close button would, so drafts stay. */
export function closeAllSheets(): void {
  for (const { onClose } of [...useOpenSheets.getState().sheets].reverse()) onClose();
}
