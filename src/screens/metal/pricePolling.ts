import {SECOND_MS} from '@potli/common';

export const PRICE_POLL_INTERVAL_MS = 10 * SECOND_MS;
