import type { Feature } from '../../sync';
import { MemberImportScreen } from './screens/MemberImportScreen';

export const memberImportFeature: Feature = { screens: { admin: { MemberImport: MemberImportScreen } } };
