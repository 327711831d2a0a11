import {
  idResponseSchema,
  privacyContactSchema,
  type NewFeedback,
} from '@potli/common';
import {buildKeyedWrite, buildQuery} from './requests';

export const feedbackApi = {
  getPrivacyContact: () => buildQuery('/privacy-contact', privacyContactSchema),
  sendFeedback: (feedback: NewFeedback) =>
    buildKeyedWrite('POST', '/feedback', idResponseSchema, feedback),
};
