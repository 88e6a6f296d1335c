import { screen, userEvent } from '@testing-library/react-native';
import { AppError } from '../lib/AppError';
import { renderScreen } from '../testing/renderScreen';
import { Dialog, ReasonDialog } from './Dialog';

test('a failed confirmation keeps the dialog open and says why', async () => {
  const onClose = jest.fn();
  const onConfirm = () => Promise.reject(new AppError('online_only', 'Offline.'));
  renderScreen(<Dialog title="Approve?" confirmLabel="Approve" onConfirm={onConfirm} onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText(/This needs internet/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a blank reason blocks the confirmation', async () => {
  const onConfirm = jest.fn();
  renderScreen(<ReasonDialog title="Reject?" confirmLabel="Reject" onConfirm={onConfirm} onClose={jest.fn()} />);

  await userEvent.type(screen.getByLabelText('Reason'), '  ');
  await userEvent.press(screen.getByRole('button', { name: 'Reject' }));

  expect(screen.getByText('Write a reason first.')).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});
