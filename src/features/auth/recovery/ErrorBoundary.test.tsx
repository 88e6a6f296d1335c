import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Rendering failed.');

let onError;
let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw RENDER_ERROR;
  }
  return <Text>Home</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  onError = jest.fn();
  shouldThrow = true;
  renderScreen(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('a rendering error is reported once', () => {
  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('Try again renders the children again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeTruthy();
});
