import {idResponseSchema, type NewFeedback} from '@potli/common';
import {buildWrite} from './requests';

export const feedbackApi = {
  sendFeedback: (feedback: NewFeedback) =>
    buildWrite('POST', '/feedback', idResponseSchema, feedback),
};
