// What a phone does to the app, as the events that its native side sends.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';
export const SCREEN = { x: 0, y: 0, width: 360, height: 740 };

const STEP = 100;

/** In steps, since React draws only between them. */
export async function wait(milliseconds = 10 * STEP) {
  const steps = Math.min(Math.ceil(milliseconds / STEP), 10);
  for (let step = 0; step < steps; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / steps));
  }
}

const emit = (event: string, payload?: unknown) =>
  act(async () => void DeviceEventEmitter.emit(event, payload));

const nativeViews = (type: string) => screen.root.findAll((node) => node.type === type);

export const setAppState = (state: string) => emit('appStateDidChange', { app_state: state });

/** Android's word for the notification shade, and for any modal. iOS has none. */
export async function setWindowFocus(focused: boolean) {
  if (isAndroid) await emit('appStateFocusChange', focused);
}

export async function followLink(url: string) {
  await emit('url', { url });
  await wait();
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

/** Android's button, which an open modal gets first. An iPhone has only the app's own buttons. */
export async function goBack() {
  const modal = nativeViews('Modal').at(-1);
  if (!isAndroid) return tap(modal ? /^Fermer/ : 'Retour');
  await (modal ? act(async () => modal.props.onRequestClose()) : emit('hardwareBackPress'));
  await wait();
}

export function setInsets(insets: { top: number; bottom: number }) {
  const nativeEvent = { frame: SCREEN, insets: { left: 0, right: 0, ...insets } };
  fireEvent(nativeViews('RNCSafeAreaProvider')[0], 'insetsChange', { nativeEvent });
}

export async function setKeyboardHeight(height: number) {
  const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, width: 360, height };
  const change = height > 0 ? 'Show' : 'Hide';
  if (!isAndroid) await emit(`keyboardWill${change}`, { endCoordinates });
  await emit(`keyboardDid${change}`, { endCoordinates });
}
