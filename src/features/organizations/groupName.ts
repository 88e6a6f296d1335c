import type { TFunction } from 'i18next';
import { createRequiredTextRule, optionalTextRule } from '../../ui';

export const MAX_GROUP_NAME_LENGTH = 80;

export const createGroupNameRules = (t: TFunction) => ({
  name: createRequiredTextRule(t('organizations.nameRequired')),
  branch: optionalTextRule,
});
