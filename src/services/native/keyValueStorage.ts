import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '..';

// Unlike the default export, a named database has no size cap and is excluded from iOS backups.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('mandali');
