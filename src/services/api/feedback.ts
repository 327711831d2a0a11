import {idResponseSchema, type NewFeedback} from '@potli/common';
import {buildKeyedWrite} from './requests';

export const feedbackApi = {
  sendFeedback: (feedback: NewFeedback) =>
    buildKeyedWrite('POST', '/feedback', idResponseSchema, feedback),
};
