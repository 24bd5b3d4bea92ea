import { createStore } from 'zustand/vanilla';

export type Toast = { text: string; tone: 'good' | 'bad' | 'info' };

export const toasts = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export const dismissToast = (): void => toasts.setState({ toast: null });

export function toast(text: string, tone: Toast['tone'] = 'good'): void {
  clearTimeout(timer);
  toasts.setState({ toast: { text, tone } });
  timer = setTimeout(dismissToast, tone === 'bad' ? 7_000 : 3_000);
}
