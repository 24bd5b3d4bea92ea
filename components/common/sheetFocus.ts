// The keyboard and the screen reader's cursor as sheets come and go. The web has a twin of this file.
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** A sheet is about to cover whatever has the focus. */
export const releaseFocus = (): void => Keyboard.dismiss();

/** A layer has come to the top. */
export const focusLayer = (_panel: View, heading: View): void =>
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');

/** Gives sheets the keyboard until the result is called. A phone's Modal does that by itself. */
export const captureKeyboard = (_onEscape: () => void): (() => void) | undefined => undefined;
