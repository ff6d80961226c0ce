import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date field whose label matches, and picks `date`. */
export async function pickDate(label: RegExp, date: string): Promise<void> {
  await pressButton(label);
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}
