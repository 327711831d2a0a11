import type {ReactElement} from 'react';
import type {ScreenProps} from '../../routes/types';
import {QuizReviewView} from './QuizReviewView';

const QuizReviewScreen = ({route}: ScreenProps<'QuizReview'>): ReactElement => (
  <QuizReviewView attemptId={route.params.attemptId} />
);

export default QuizReviewScreen;
