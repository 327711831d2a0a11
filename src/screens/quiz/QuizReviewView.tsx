import type {QuizReview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {useQuery} from '../../hooks/useQuery';
import {joinDetails} from '../../presentation/formatters';
import {quizApi} from '../../services/api/quizzes';
import {getScoreStyle} from './scoreStyle';

const AnswerLine = ({
  text,
  isCorrect,
}: {
  text: string;
  isCorrect: boolean;
}): ReactElement => (
  <View className="flex-row gap-2">
    <Icon
      name={isCorrect ? 'check-circle' : 'close-circle'}
      color={isCorrect ? 'positive' : 'negative'}
      size={20}
    />
    <AppText
      variant="label"
      color={isCorrect ? 'positive' : 'negative'}
      className="flex-1">
      {text}
    </AppText>
  </View>
);

/** `knownReview` is shown until the attempt has been fetched. */
export const QuizReviewView = ({
  attemptId,
  knownReview,
}: {
  attemptId: string;
  knownReview?: QuizReview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(quizApi.getReview(attemptId));
  const review = result.data ?? knownReview;
  if (!review) {
    return <PlaceholderScreen result={result} />;
  }
  return (
    <Screen
      result={result}
      footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}>
      <RowCard>
        <EmptyState
          isIllustrated={review.score > 0}
          {...getScoreStyle(review)}
          title={t('quiz.correctCount', review)}
          message={joinDetails(
            review.title,
            review.rewardStatus !== 'none' &&
              t(`quizRewards.${review.rewardStatus}`, review),
          )}
        />
      </RowCard>
      {review.questions.map(
        ({text, options, correctIndex, explanation}, questionIndex) => {
          const answerIndex = review.answers[questionIndex] ?? correctIndex;
          return (
            <Card key={questionIndex}>
              <AppText isBold>{text}</AppText>
              {answerIndex !== correctIndex && (
                <AnswerLine
                  text={t('quiz.given', {option: options[answerIndex]})}
                  isCorrect={false}
                />
              )}
              <AnswerLine
                text={t('quiz.correct', {option: options[correctIndex]})}
                isCorrect
              />
              <HintText>{explanation}</HintText>
            </Card>
          );
        },
      )}
    </Screen>
  );
};
