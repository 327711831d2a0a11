import type {ReactElement} from 'react';
import {useOwnOverview} from '../../state/session';
import {CurrentQuizCard} from './CurrentQuizCard';
import {QuizResultList} from './QuizResultList';

const LearnScreen = (): ReactElement => {
  const {user, quiz} = useOwnOverview();
  return (
    <QuizResultList
      childUserId={user.id}
      header={<CurrentQuizCard quiz={quiz} />}
    />
  );
};

export default LearnScreen;
