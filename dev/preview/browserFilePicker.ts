import { checkFileSize, type FilePicker } from '../../src/services/pickedFiles';

export function openFileDialog(): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await openFileDialog();
    if (!file) {
      return null;
    }
    checkFileSize(file.size);
    // A copy, as on a phone: editing the original must not affect it.
    return { uri: URL.createObjectURL(new Blob([await file.arrayBuffer()])), name: file.name, size: file.size };
  },
  removeCopy: async file => URL.revokeObjectURL(file.uri),
};
