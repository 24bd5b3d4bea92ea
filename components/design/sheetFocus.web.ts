// What had the focus as each sheet opened, the latest last.
let openers: HTMLElement[] = [];

export function releaseFocus(): void {
  if (document.activeElement instanceof HTMLElement) openers.push(document.activeElement);
}

export function focusLayer(area: HTMLElement): void {
  if (area !== document.activeElement && area.contains(document.activeElement)) return;
  const opener = openers.findLast((element) => area.contains(element));
  opener?.focus({ preventScroll: true });
  if (!area.contains(document.activeElement)) area.focus({ preventScroll: true });
}

export function returnFocus(): void {
  focusLayer(document.body);
  openers = [];
}

export function watchEscape(onEscape: () => void): () => void {
  // The Modal acts when Escape is let go, and by then nothing tells that it only ended a composition.
  // Safari ends the composition even before the key goes down, and marks it with the code 229.
  function onKeyDown({ key, repeat, isComposing, keyCode }: KeyboardEvent): void {
    if (key === 'Escape' && !repeat && !isComposing && keyCode !== 229) onEscape();
  }

  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
