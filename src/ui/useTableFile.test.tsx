import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../services';
import { useTableFile } from './useTableFile';

const mockShowError = jest.fn();
jest.mock('./Toast', () => ({ useToast: () => ({ showError: mockShowError }) }));

const FIRST_FILE = { uri: 'first', name: 'a.csv', size: 1 };
const SECOND_FILE = { uri: 'second', name: 'b.csv', size: 1 };

async function renderWithFile() {
  const filePicker = { pickFile: jest.fn().mockResolvedValueOnce(FIRST_FILE), removeCopy: jest.fn() };
  const wrapper = ({ children }) => <ServicesContext value={{ filePicker }}>{children}</ServicesContext>;
  const hook = renderHook(useTableFile, { wrapper });
  await act(hook.result.current.pickFile);
  return { ...hook, filePicker };
}

test('deletes a replaced copy', async () => {
  const { result, filePicker } = await renderWithFile();
  filePicker.pickFile.mockResolvedValue(SECOND_FILE);

  await act(result.current.pickFile);

  expect(filePicker.removeCopy.mock.calls).toEqual([[FIRST_FILE]]);
  expect(result.current.file).toBe(SECOND_FILE);
});

test('deletes the copies when the screen closes during a pick', async () => {
  const { result, filePicker, unmount } = await renderWithFile();
  filePicker.pickFile.mockResolvedValue(SECOND_FILE);

  const picking = result.current.pickFile();
  unmount();
  await picking;

  expect(filePicker.removeCopy.mock.calls).toEqual([[FIRST_FILE], [SECOND_FILE]]);
});

test('keeps the file when the next pick fails', async () => {
  const { result, filePicker } = await renderWithFile();
  filePicker.pickFile.mockRejectedValue(new Error('EACCES'));

  await act(result.current.pickFile);

  expect(mockShowError).toHaveBeenCalledWith(expect.objectContaining({ code: 'file_unreadable' }));
  expect(result.current.file).toBe(FIRST_FILE);
  expect(filePicker.removeCopy).not.toHaveBeenCalled();
});
