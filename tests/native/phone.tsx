import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { Picker } from '@react-native-picker/picker';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Modal, Platform } from 'react-native';
import { App } from '@/app/App';
// The app loads this at sign-in. With an empty cache Jest would compile it then, for longer than a test waits.
import '@/app/SignedIn';
import { markOffline } from '@/lib/connection';

const realFetch = globalThis.fetch;

afterEach(async () => {
  cleanup();
  globalThis.fetch = realFetch;
  await AsyncStorage.clear();
});

export const sees = async (text) => (await screen.findAllByText(text)).at(-1);
export const control = async (name, role = 'button') => (await screen.findAllByRole(role, { name })).at(-1);
export const fill = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

/** Waits for the control to be enabled, as the buttons of a new sheet are not. */
export async function tap(name, role = 'button') {
  let found;
  await waitFor(() => {
    found = screen.getAllByRole(role, { name }).at(-1);
    if (found.props.accessibilityState?.disabled) throw new Error(`${name} is disabled`);
  });
  await act(async () => void fireEvent.press(found));
}

export const closesSheets = () =>
  waitFor(() => {
    if (screen.UNSAFE_getByType(Modal).props.visible) throw new Error('A sheet is still open');
  });

/** On iOS a select opens a wheel in a sheet. On Android it is the picker itself. */
export async function select(label, value) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}:`));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
  fireEvent(picker, 'valueChange', value);
  if (Platform.OS === 'ios') await tap('Done');
}

/** On iOS the calendar stands in a sheet. On Android it is a dialog of the system. */
export async function pickDate(date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await tap(/^Calendar/);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await tap('Done');
}

export async function goOffline() {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await act(markOffline);
  return () => (globalThis.fetch = realFetch);
}

export const pushAbout = (item_type, item_id) => ({
  notification: { request: { content: { data: { item_type, item_id } } } },
});

export const tapPush = (push) =>
  act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](push));

/** Starts the app, signs in, and waits for a button. Returns a function that opens a deep link. */
export async function launch({ email, password }, firstButton = 'Create program') {
  const listeners = new Set();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  render(<App />);
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
  await control(firstButton);
  return (path) => act(async () => listeners.forEach((listener) => listener({ url: `readymile://${path}` })));
}
