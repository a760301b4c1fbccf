/** Lets a date range wrap only after its dash. */
export function formatNonBreakingDates(text: string): string {
  return text.replaceAll(' ', '\u00a0').replace('–\u00a0', '– ');
}
