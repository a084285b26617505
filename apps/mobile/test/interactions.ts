// Each helper waits for its control, and finds it as a screen reader would.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `value` is "YYYY-MM-DD" or "HH:mm". */
export async function pickDateOrTime(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await typeText('Picker value', value);
  await pressButton('Set');
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
