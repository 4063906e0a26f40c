/** Android accepts a value over about 2 MB, and then rejects every read of it. */
export const MAX_BYTE_COUNT = 2_000_000;

/** New content stops earlier, which leaves room for the events of archiving and state changes. */
export const MAX_CONTENT_BYTE_COUNT = 1_900_000;

export const USAGE_WARNING_PERCENT = 80;

export class StorageFullError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`The endpoints value would take ${byteCount} bytes; maxByteCount is ${maxByteCount}.`);
    this.name = 'StorageFullError';
  }
}

export function countUtf8Bytes(text: string): number {
  // One pass, where `encode` takes two. A UTF-16 code unit needs at most three bytes.
  return new TextEncoder().encodeInto(text, new Uint8Array(text.length * 3)).written;
}

/** The share of the content limit that `byteCount` takes, as an integer from 0 to 100. */
export function getUsagePercent(byteCount: number): number {
  return Math.min(100, Math.floor((byteCount * 100) / MAX_CONTENT_BYTE_COUNT));
}
