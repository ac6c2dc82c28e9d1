import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled. */
export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressByLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressByText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
