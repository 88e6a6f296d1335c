const TIME =
  /(?:^|[^\d:])(\d{1,2})(?: ?: ?|\.(?=\d\d ?[ap]\.?m))(\d\d)(?::\d\d)?(?!\d) ?(?:([ap])\.?(?:m|rn)\b\.?|(पूर्वाह्न|अपराह्न))?/i;
const HINDI_AFTERNOON = /अपराह्न|दोपहर|शाम|रात (?:[6-9]|0[6-9]|1[01]):/;
const HINDI_MORNING = /पूर्वाह्न|सुबह|रात/;

export interface TimeMatch {
  /** HH:MM, in 24 hours. */
  time: string;
  /** The text without the time. */
  remainder: string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function matchTime(text: string): TimeMatch | null {
  const match = TIME.exec(text);
  if (!match) {
    return null;
  }
  const [hour, minute, meridiem] = [Number(match[1]), Number(match[2]), match[3]?.toLowerCase()];
  if (hour > 23 || minute > 59) {
    return null;
  }
  const isAfternoon = meridiem === 'p' || HINDI_AFTERNOON.test(text);
  const isTwelveHour = hour <= 12 && (isAfternoon || meridiem === 'a' || HINDI_MORNING.test(text));
  const hourOfDay = isTwelveHour ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  return { time: `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`, remainder: text.replace(TIME, ' ') };
}
