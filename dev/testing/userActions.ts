import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: Name,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function chooseOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export async function typeText(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date field whose label matches, and picks `date`. */
export async function pickDate(label: RegExp, date: string): Promise<void> {
  await pressButton(label);
  await fireEventAsync.changeText(
    await screen.findByTestId('date-picker'),
    date,
  );
}
