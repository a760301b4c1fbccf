export function formatReadingCount(count: number): string {
  return count === 1 ? '1 reading' : `${count.toLocaleString()} readings`;
}
