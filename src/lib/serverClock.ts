// The Date header has one-second precision and arrives late, so a smaller difference is noise.
const MIN_OFFSET_MS = 5000;

let offsetMs = 0;

export function getClockOffset(): number {
  return offsetMs;
}

export function setClockOffset(value: number): void {
  offsetMs = Math.abs(value) >= MIN_OFFSET_MS ? value : 0;
}

/** The phone's time, corrected by its last known difference from the server's. */
export function getNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/** The `updatedAt` of an edit: now, and always later than the version that the editor saw. */
export function getEditTime(seenUpdatedAt: string): string {
  return new Date(Math.max(getNow().getTime(), Date.parse(seenUpdatedAt) + 1)).toISOString();
}
