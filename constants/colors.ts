const shared = {
  action: '#4f46e5',
  'on-action': '#ffffff',
  'good-bar': '#16a34a',
  'warn-bar': '#f59e0b',
  'bad-bar': '#dc2626',
  'info-bar': '#0ea5e9',
  'accent-bar': '#6366f1',
  'muted-bar': '#94a3b8',
  scrim: '#020617',
};

const light = {
  ...shared,
  page: '#f8fafc',
  card: '#ffffff',
  raised: '#f1f5f9',
  line: '#e2e8f0',
  // The outline of an input, which needs a contrast of 3.
  edge: '#7c8ba1',
  ink: '#0f172a',
  body: '#334155',
  muted: '#475569',
  accent: '#4f46e5',
  good: '#166534',
  warn: '#92400e',
  bad: '#b91c1c',
  info: '#1d4ed8',
};

export type Palette = typeof light;

const dark: Palette = {
  ...shared,
  page: '#080d18',
  card: '#0f172a',
  raised: '#1e293b',
  line: '#334155',
  edge: '#64748b',
  ink: '#f8fafc',
  body: '#cbd5e1',
  muted: '#94a3b8',
  accent: '#818cf8',
  good: '#22c55e',
  warn: '#fbbf24',
  bad: '#f87171',
  info: '#60a5fa',
};

export const PALETTES = { light, dark };

/** What a colour means. Each tone is used as text, as a tint and as a bar. */
export type Tone = 'accent' | 'good' | 'warn' | 'bad' | 'info' | 'muted';
export type TextColor = Tone | 'ink' | 'body' | 'on-action';
