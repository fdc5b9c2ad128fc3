const moments = new Intl.DateTimeFormat('ru', { dateStyle: 'short', timeStyle: 'short' });

/** In the employee's own time zone. */
export function formatMoment(moment: string): string {
  return moments.format(new Date(moment));
}

export function formatDate(date: string): string {
  return date.split('-').reverse().join('.');
}

export function isPast(moment: string): boolean {
  return new Date(moment) <= new Date();
}
