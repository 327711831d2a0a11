import type {ChildOverview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {joinDetails} from '../../presentation/formatters';
import {getScoreStyle} from './scoreStyle';

export const CurrentQuizCard = ({
  quiz,
}: {
  quiz: ChildOverview['quiz'];
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, attempt} = quiz;
  if (title === null) {
    return (
      <RowCard>
        <EmptyState
          icon="calendar-clock"
          title={t('quiz.none')}
          message={t('quiz.noneMessage')}
        />
      </RowCard>
    );
  }
  return (
    <RowCard>
      {attempt ? (
        <EmptyState
          isIllustrated={attempt.score > 0}
          {...getScoreStyle(attempt)}
          title={t('quiz.youScored', attempt)}
          message={t('quiz.done', {title})}>
          <Button
            variant="secondary"
            label={t('quiz.review')}
            onPress={() =>
              navigation.navigate('QuizReview', {attemptId: attempt.id})
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          isIllustrated
          icon="lightbulb-on"
          color="series-2"
          title={title}
          message={joinDetails(
            t('quiz.intro'),
            quiz.rewardPerAnswerPaise > 0 && t('quiz.rewardSummary', quiz),
          )}>
          <Button
            label={t('quiz.start')}
            onPress={() => navigation.navigate('Quiz')}
          />
        </EmptyState>
      )}
    </RowCard>
  );
};
