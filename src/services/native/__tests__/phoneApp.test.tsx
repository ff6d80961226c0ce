import {
  bootSplashLibrary,
  fakeNotifee,
  setPlatform,
} from '../../../../dev/testing/nativeLibraries';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
// Transforms the app's modules here, where the test timeout does not apply.
import '../../../app/App';

/** Evaluates index.js and returns the component that it registers. */
function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [, getComponent] = registerComponent.mock.lastCall!;
  return getComponent();
}

it('starts from index.js, saves a plant and schedules its reminder', async () => {
  setPlatform('ios');
  const Root = loadRootComponent();
  render(<Root />);
  await waitFor(() => expect(bootSplashLibrary.hide).toHaveBeenCalled());

  fireEvent.press(await screen.findByRole('button', { name: 'Add plant' }));
  fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Fern A');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => {
    const [firstTrigger] = fakeNotifee.state.triggers.values();
    expect(firstTrigger?.notification).toMatchObject({
      title: '1 plant needs water today',
      body: 'Fern A',
    });
  });
});
