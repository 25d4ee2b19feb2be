export type FileSize = { value: number; unit: 'megabytes' | 'gigabytes' };

/** Uses decimal units, as phones do. Keeps one decimal below 10, and rounds no file down to 0. */
export function toFileSize(bytes: number): FileSize {
  const unit = bytes >= 999.5e6 ? 'gigabytes' : 'megabytes';
  const value = bytes / (unit === 'gigabytes' ? 1e9 : 1e6);
  const rounded = value >= 10 ? Math.round(value) : Math.round(value * 10) / 10;
  return { value: bytes > 0 ? Math.max(rounded, 0.1) : 0, unit };
}

/** Returns "4:05" or "1:04:05". */
export function formatPlaybackTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
