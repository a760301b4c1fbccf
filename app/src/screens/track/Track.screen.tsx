export function TrackScreen(): null {
  return null;
}
