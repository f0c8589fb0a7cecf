import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { Modal, Text } from 'react-native';
import { ScreenBoundary } from '../../src/features/shell/screen-boundary';
import { ActionMenu } from '../../src/ui/action-menu';
import { isIos } from './support/native-modules';

test('a screen that fails to render shows the cause and a way back', () => {
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('No such curve');
    return <Text>Home</Text>;
  }
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(router, 'canGoBack').mockReturnValue(true);
  jest.spyOn(router, 'back').mockImplementation(() => (isBroken = false));

  render(
    <ScreenBoundary>
      <Content />
    </ScreenBoundary>,
  );
  expect(screen.queryByText('No such curve')).not.toBeNull();
  fireEvent.press(screen.getByLabelText('Go back'));
  expect(screen.queryByText('Home')).not.toBeNull();
});

test("a menu's action runs once, and on iOS only after the menu has left", () => {
  const [run, onClose] = [jest.fn(), jest.fn()];
  render(
    <ActionMenu title="Dusk" actions={[{ label: 'Share', icon: Share, run }]} onClose={onClose} />,
  );
  fireEvent.press(screen.getByLabelText('Share'));
  if (isIos) {
    const modal = screen.UNSAFE_getByType(Modal);
    expect([modal.props.visible, run.mock.calls]).toEqual([false, []]);
    fireEvent(modal, 'dismiss');
  }
  expect(run).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});
