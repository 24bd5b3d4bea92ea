// The keyboard and the screen reader's cursor as sheets come and go. The web has a twin of this file.
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** A sheet is about to cover whatever has the focus. */
export const releaseFocus = (): void => Keyboard.dismiss();

/** A layer has come to the top. */
export const focusLayer = (_panel: View, heading: View): void =>
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');

/** The last sheet has gone. A phone's Modal gives the focus back by itself. */
export const returnFocus = (): void => {};

/** Listens for Escape until the result is called. On a phone the Modal reports it, as it does Back. */
export const watchEscape = (_onEscape: () => void): (() => void) | undefined => undefined;
