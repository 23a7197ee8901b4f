const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, so that a small archive never reads as empty. */
export function formatMegabytes(byteCount: number): string {
  const tenthCount = Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE);
  return `${(tenthCount / 10).toFixed(tenthCount < 100 ? 1 : 0)} MB`;
}
