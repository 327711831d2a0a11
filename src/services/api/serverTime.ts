import {getIndiaDate} from '@potli/common';

let serverOffsetMs = 0;

/** Records the `X-Server-Time` header of a response. */
export function recordServerTime(headerValue: string): void {
  serverOffsetMs = Date.parse(headerValue) - Date.now();
}

/** Returns the server's time. The phone's clock only measures the time since the last response. */
export function getServerTime(): Date {
  return new Date(Date.now() + serverOffsetMs);
}

export function getServerDate(): string {
  return getIndiaDate(getServerTime());
}

export function getServerOffsetMs(): number {
  return serverOffsetMs;
}

/** Restores the offset of an earlier run, for use until the next response. */
export function restoreServerOffset(offsetMs: number): void {
  serverOffsetMs = offsetMs;
}
