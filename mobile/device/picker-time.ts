// The pickers work in the phone's own zone, so a time goes in and comes out as local hours and
// minutes. The day is one on which no zone changes its clocks.

export function toPickerDate(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2024, 0, 15, hours, minutes);
}

export function fromPickerDate(date: Date): string {
  const parts = [date.getHours(), date.getMinutes()];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
