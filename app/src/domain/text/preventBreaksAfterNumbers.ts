/** Replaces the space after each number with a no-break space, so that "500 mg" never wraps. */
export function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
