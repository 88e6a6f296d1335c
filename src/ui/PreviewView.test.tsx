import { screen } from '@testing-library/react-native';
import { AppError } from '../lib/AppError';
import { renderScreen } from '../testing/renderScreen';
import { PreviewView } from './PreviewView';

test.each([
  ['loan_fully_billed', 0],
  ['online_only', 1],
])('the error %s shows %i retry buttons', (code, buttonCount) => {
  const query = { data: undefined, error: new AppError(code, 'Failed.'), refetch: jest.fn() };

  renderScreen(<PreviewView query={query}>{() => null}</PreviewView>);

  expect(screen.queryAllByText('Try again')).toHaveLength(buttonCount);
});
