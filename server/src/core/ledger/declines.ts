import {
  describeRefusal,
  type CardEventResult,
  type Locale,
} from '@potli/common';

/** Both fields are null unless `status` is `declined`: a declined authorization can still be captured. */
export function describeDecline(
  locale: Locale,
  {status, declineCode}: Pick<CardEventResult, 'status' | 'declineCode'>,
): Pick<CardEventResult, 'declineCode' | 'declineReason'> {
  return status === 'declined' && declineCode
    ? {
        declineCode,
        declineReason: describeRefusal(locale, {reason: declineCode}),
      }
    : {declineCode: null, declineReason: null};
}
