import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { createFakeDevice } from '../services/fakeDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserImageResizer, chooseFile } from './browserImages';
import { browserFiles, createBrowserStorage } from './browserStorage';
import { API_URL, SETTINGS_KEY } from './config';
import { applyFontScale } from './fontScale';
import { previewTextRecognition } from './textRecognition';

// BottomSheetTextInput calls `currentlyFocusedInput` on blur; react-native-web has only `currentlyFocusedField`.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

const device = createFakeDevice(chooseFile);
device.settings.setState({ ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'), isForeground: true });
device.settings.subscribe(settings => localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)));
window.device = device;
window.parent.dispatchEvent(new Event('deviceready'));

const services: Services = {
  ...device.services,
  DatePicker: BrowserDatePicker,
  filePicker: browserFilePicker,
  files: browserFiles,
  imageResizer: browserImageResizer,
  keyValueStorage: createBrowserStorage('storage'),
  secureStorage: createBrowserStorage('keychain'),
  textRecognition: previewTextRecognition,
};

applyFontScale();

export function Phone(): ReactElement {
  return (
    <>
      <App services={services} apiUrl={API_URL} />
      <div className="status-bar" aria-hidden />
    </>
  );
}
