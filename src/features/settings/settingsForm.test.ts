import { i18n } from '../../i18n';
import { createSettingsSchema, pickEditedValues } from './settingsForm';

const VALUES = { name: 'Jyoti', branch: '', currency: 'INR', timeZone: 'Asia/Kolkata', upiId: '' };
const parseValues = changes => createSettingsSchema(i18n.t).safeParse({ ...VALUES, ...changes });

test('a UPI id is trimmed', () => {
  expect(parseValues({ upiId: ' 9876543210@ybl ' }).data.upiId).toBe('9876543210@ybl');
});

test.each(['jyoti', 'jyoti shg@ybl', '@ybl', 'jyoti@1'])('upiId %p is refused', upiId => {
  expect(parseValues({ upiId }).success).toBe(false);
});

test('only edited fields are sent, and a cleared one is null', () => {
  expect(pickEditedValues(parseValues({}).data, { upiId: true, name: false })).toEqual({ upiId: null });
});
