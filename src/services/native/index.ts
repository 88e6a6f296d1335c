import type { Services } from '..';
import { DatePicker } from './DatePicker';
import { appLifecycle } from './appLifecycle';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { secureStorage } from './secureStorage';
import { sharedImages } from './sharedImages';
import { sharing } from './sharing';
import { textRecognition } from './textRecognition';

export { startCrashReporter } from './crashReporter';

export const nativeServices: Services = {
  appLifecycle,
  billing,
  biometrics,
  calendar,
  clipboard,
  connectivity,
  crashReporter,
  DatePicker,
  deviceInfo,
  filePicker,
  files,
  haptics,
  imagePicker,
  imageResizer,
  keyValueStorage,
  links,
  secureStorage,
  sharedImages,
  sharing,
  textRecognition,
};
