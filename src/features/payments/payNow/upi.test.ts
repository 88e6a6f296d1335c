import { createUpiUri } from './upi';

test('the QR text has the UPI id, the name and the amount in rupees', () => {
  expect(createUpiUri('jyoti@okaxis', 'Jyoti SHG', 150000_50)).toBe(
    'upi://pay?pa=jyoti@okaxis&pn=Jyoti%20SHG&am=150000.50&cu=INR',
  );
});

test('a name cannot add a parameter', () => {
  expect(createUpiUri('jyoti@okaxis', 'A&pa=other@upi', 0)).toBe(
    'upi://pay?pa=jyoti@okaxis&pn=A%26pa%3Dother%40upi&cu=INR',
  );
});
