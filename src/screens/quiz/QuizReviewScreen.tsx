import type {ReactElement} from 'react';
import {useChildTitle} from '../../hooks/useScreenTitle';
import type {ScreenProps} from '../../routes/types';
import {QuizReviewView} from './QuizReviewView';

const QuizReviewScreen = ({route}: ScreenProps<'QuizReview'>): ReactElement => {
  useChildTitle('quizResult');
  return <QuizReviewView attemptId={route.params.attemptId} />;
};

export default QuizReviewScreen;
