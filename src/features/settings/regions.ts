import type { SettingsUpdate } from '../../api';

export type Currency = NonNullable<SettingsUpdate['currency']>;

// prettier-ignore
export const CURRENCIES: Currency[] = [
  'INR', 'AED', 'AUD', 'BDT', 'BTN', 'CAD', 'EUR', 'GBP', 'KES', 'LKR', 'MUR',
  'MVR', 'MYR', 'NPR', 'NZD', 'PKR', 'QAR', 'SAR', 'SGD', 'USD', 'ZAR',
];

/** The zones of the countries that use `CURRENCIES`. Hermes has no `Intl.supportedValuesOf` to list them all. */
// prettier-ignore
export const TIME_ZONES = [
  'Asia/Kolkata', 'Asia/Kathmandu', 'Asia/Dhaka', 'Asia/Thimphu', 'Asia/Colombo', 'Asia/Karachi', 'Indian/Maldives',
  'Asia/Dubai', 'Asia/Qatar', 'Asia/Riyadh', 'Asia/Singapore', 'Asia/Kuala_Lumpur',
  'Africa/Nairobi', 'Africa/Johannesburg', 'Indian/Mauritius', 'Europe/London', 'Europe/Berlin', 'Europe/Athens',
  'America/New_York', 'America/Chicago', 'America/Denver', 'America/Los_Angeles', 'America/Toronto',
  'America/Vancouver', 'Australia/Perth', 'Australia/Adelaide', 'Australia/Brisbane', 'Australia/Sydney',
  'Pacific/Auckland',
] as const;
