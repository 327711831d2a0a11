import type {CurrentQuiz, QuizReview} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useUncachedQuery} from '../../hooks/useUncachedQuery';
import {useWrite} from '../../hooks/useWrite';
import {quizApi} from '../../services/api/quizzes';
import {requireValue} from '../../utils/requireValue';
import {CurrentQuizCard} from './CurrentQuizCard';
import {QuizReviewView} from './QuizReviewView';

const AnswerOption = ({
  text,
  isSelected,
  onSelect,
}: {
  text: string;
  isSelected: boolean;
  onSelect(): void;
}): ReactElement => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={onSelect}
    className={`min-h-14 flex-row items-center gap-3 rounded-card border p-3 active:opacity-60 ${isSelected ? 'border-link bg-link-tint' : 'border-border bg-card'}`}>
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'link' : 'secondary'}
    />
    <AppText className="flex-1">{text}</AppText>
  </Pressable>
);

const QuizQuestions = ({
  quizId,
  quiz: {questions, rewardPerAnswerPaise},
  onSubmitted,
}: {
  quizId: string;
  quiz: CurrentQuiz;
  onSubmitted(review: QuizReview): void;
}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answersByIndex, setAnswersByIndex] = useState<Record<number, number>>(
    {},
  );
  const question = requireValue(questions[questionIndex], 'question');
  const isLast = questionIndex === questions.length - 1;
  const answers = Object.values(answersByIndex);
  const position = t('quiz.position', {number: questionIndex + 1});

  const footer = (
    <>
      <WriteNotice write={write} />
      <View className="flex-row gap-2">
        {questionIndex > 0 && (
          <Button
            variant="secondary"
            className="flex-1"
            label={t('quiz.previous')}
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        <WriteButton
          write={write}
          className="flex-1"
          label={isLast ? t('quiz.finish') : t('quiz.next')}
          isDisabled={answersByIndex[questionIndex] === undefined}
          onPress={() =>
            isLast
              ? write.sendWrite(
                  quizApi.submitAttempt({quizId, answers}),
                  onSubmitted,
                )
              : setQuestionIndex(questionIndex + 1)
          }
        />
      </View>
    </>
  );
  // The key starts each question scrolled to the top.
  return (
    <Screen key={questionIndex} footer={footer}>
      <Card>
        <HintText>{position}</HintText>
        {rewardPerAnswerPaise > 0 && questionIndex === 0 && (
          <HintText>{t('quiz.rewardSummary', {rewardPerAnswerPaise})}</HintText>
        )}
        <ProgressBar
          percent={((questionIndex + 1) * 100) / questions.length}
          label={position}
        />
        <AppText
          role="heading"
          variant="heading"
          accessibilityLiveRegion="polite">
          {question.text}
        </AppText>
      </Card>
      {question.options.map((text, optionIndex) => (
        <AnswerOption
          key={optionIndex}
          text={text}
          isSelected={answersByIndex[questionIndex] === optionIndex}
          onSelect={() =>
            setAnswersByIndex({...answersByIndex, [questionIndex]: optionIndex})
          }
        />
      ))}
      <DiscardGuard hasUnsavedChanges={answers.length > 0} write={write} />
    </Screen>
  );
};

const QuizScreen = (): ReactElement => {
  const result = useUncachedQuery(quizApi.startQuiz());
  const [review, setReview] = useState<QuizReview>();
  const quiz = result.data;
  const attemptId = review?.id ?? quiz?.attempt?.id;
  if (attemptId) {
    return <QuizReviewView attemptId={attemptId} knownReview={review} />;
  }
  if (!quiz) {
    return <PlaceholderScreen result={result} />;
  }
  if (quiz.id === null) {
    return (
      <Screen>
        <CurrentQuizCard quiz={quiz} />
      </Screen>
    );
  }
  return <QuizQuestions quizId={quiz.id} quiz={quiz} onSubmitted={setReview} />;
};

export default QuizScreen;
