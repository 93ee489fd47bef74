import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

const user = userEvent.setup();

/** Advances the fake clock, and lets the work that an event started finish. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with `role` and `name`. Of several, the last is the one in an open overlay. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await user.press(controls.at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with `label`. */
export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Chooses an option in a `SelectField`, which is a wheel in a sheet on iOS. */
export async function selectOption(label, optionLabel) {
  await pressButton(label);
  const wheel = screen.UNSAFE_root.findByType('RNCPicker');
  const newIndex = wheel.props.items.findIndex((item) => item.label === optionLabel);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await pressButton('Done');
}
