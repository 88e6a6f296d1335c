import { screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { AmountField } from './AmountField';

test.each([
  ['1500', 'One thousand five hundred rupees'],
  ['1,50,000.50', 'One lakh fifty thousand rupees and fifty paise'],
])('says %s in words', (value, words) => {
  renderScreen(<AmountField label="Amount" value={value} />);

  expect(screen.getByText(words)).toBeOnTheScreen();
});
