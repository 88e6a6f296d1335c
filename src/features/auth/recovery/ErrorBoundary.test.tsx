import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';

test('a rendering error is reported, and Try again renders the app anew', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Rendering failed.');
  const onError = jest.fn();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw error;
    }
    return <Text>Home</Text>;
  }
  renderScreen(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  expect(onError.mock.calls).toEqual([[error]]);

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeTruthy();
});
