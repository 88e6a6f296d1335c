import { screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { Avatar } from './Avatar';

test.each([
  ['sunita devi patil', 'SD'],
  ['सुनीता देवी', 'सु'],
  ['ज्योति', 'ज्यो'],
])('abbreviates %s as %s', (name, initials) => {
  renderScreen(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
