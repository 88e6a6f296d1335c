import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { parseAmount } from '../lib/typedAmount';
import { renderScreen } from '../testing/renderScreen';
import { AmountField } from './AmountField';

test.each([
  ['1500', 'One thousand five hundred rupees'],
  ['1,50,000.50', 'One lakh fifty thousand rupees and fifty paise'],
])('spells %s in words', (value, words) => {
  renderScreen(<AmountField label="Amount" value={value} />);

  expect(screen.getByText(words)).toBeOnTheScreen();
});

function AmountForm({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return <AmountField label="Amount" value={value} error={parseAmount(value).error} onChangeText={setValue} />;
}

function renderInput(initialValue = '') {
  renderScreen(<AmountForm initialValue={initialValue} />);
  return screen.getByLabelText('Amount');
}

test.each([
  ['1500', '1,500'],
  ['10000000', '1,00,00,000'],
  ['150000.5', '1,50,000.5'],
  ['1,50,000', '1,50,000'],
  ['1,000,000', '1,000,000'],
])('displays typed %s as %s', async (keys, displayedText) => {
  const input = renderInput();

  await userEvent.type(input, keys);

  expect(input).toHaveDisplayValue(displayedText);
});

describe.each([
  ['15,38', 'malformed'],
  ['1500,5', 'malformed'],
  ['1.005', 'too_many_decimals'],
])('refuses %s as %s', (text, error) => {
  test('when typed', async () => {
    await userEvent.type(renderInput(), text);

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  test.each(['', '1538', '15380'])('when pasted over "%s"', async initialValue => {
    await userEvent.paste(renderInput(initialValue), text);

    expect(screen.getByText(error)).toBeOnTheScreen();
  });
});

test.each([
  ['deleting the last digit', ['1,50,00'], '15,000'],
  ['deleting a separator', ['1,50000'], '15,000'],
  ['inserting a digit in the middle', ['1,590,000'], '15,90,000'],
  ['two deletions before the native text updates', ['1,50,00', '1,50,0'], '1,500'],
])('regroups 1,50,000 after %s', (_edit, nativeTexts, displayedText) => {
  const input = renderInput('150000');

  nativeTexts.forEach(text => fireEvent.changeText(input, text));

  expect(input).toHaveDisplayValue(displayedText);
});
