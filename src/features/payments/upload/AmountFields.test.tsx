import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderScreen } from '../../../testing/renderScreen';
import { AmountFields } from './AmountFields';

function AmbiguousAmount() {
  const { control } = useForm({ defaultValues: { amount: '' } });
  const screenshot = { receipt: { amountPaise: null, amountCandidatesPaise: [7500_00, 500_00] } };
  return <AmountFields control={control} screenshot={screenshot} dues={[{ openPaise: 500_00 }]} />;
}

test('the first chip of an ambiguous amount is the open due, and fills the field', () => {
  renderScreen(<AmbiguousAmount />);

  fireEvent.press(screen.getAllByRole('radio')[0]);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});
