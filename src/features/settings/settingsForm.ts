import type { TFunction } from 'i18next';
import pickBy from 'lodash/pickBy';
import * as z from 'zod/mini';
import type { OrganizationSettings, SettingsUpdate } from '../../api';
import { createGroupNameRules, optionalTextRule } from '../../ui';
import { CURRENCIES } from './regions';

export const MAX_UPI_ID_LENGTH = 100;
const UPI_ID_PATTERN = /^[A-Za-z0-9._-]{2,}@[A-Za-z][A-Za-z0-9.]+$/;

export const createSettingsSchema = (t: TFunction) =>
  z.object({
    ...createGroupNameRules(t),
    currency: z.pipe(z.string(), z.enum(CURRENCIES)),
    timeZone: z.string(),
    upiId: optionalTextRule.check(
      z.refine(upiId => upiId === null || UPI_ID_PATTERN.test(upiId), t('settings.upiIdInvalid')),
    ),
  });

type SettingsSchema = ReturnType<typeof createSettingsSchema>;
export type SettingsValues = z.output<SettingsSchema>;

export function toFormValues(settings: OrganizationSettings): z.input<SettingsSchema> {
  const { name, branch, currency, timeZone, upiId } = settings;
  return { name, branch: branch ?? '', currency, timeZone, upiId: upiId ?? '' };
}

/** Omits the fields that were not edited, so that a save cannot undo another admin's change of them. */
export function pickEditedValues(values: SettingsValues, dirtyFields: Record<string, unknown>): SettingsUpdate {
  return pickBy(values, (_value, name) => dirtyFields[name]);
}
