/** The local day of an ISO 8601 time, with the month as a word so that it reads the same in every country. */
export function formatDate(isoTime: string): string {
  return new Date(isoTime).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}
