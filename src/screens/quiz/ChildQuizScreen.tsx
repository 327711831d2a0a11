import {formatRupees} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {FieldGroup} from '../../components/TextField';
import {WriteNotice} from '../../components/WriteButton';
import {useChoiceWrite} from '../../hooks/useChoiceWrite';
import {useChildOverview} from '../../hooks/useQuery';
import type {ScreenProps} from '../../routes/types';
import {quizApi} from '../../services/api/quizzes';
import {QuizResultList} from './QuizResultList';

const REWARDS_PAISE = [0, 1_00, 2_00, 5_00, 10_00];

const QuizRewardCard = ({childUserId}: {childUserId: string}): ReactElement => {
  const {t} = useTranslation();
  const {data, refetchData} = useChildOverview(childUserId);
  const write = useChoiceWrite(
    data?.quiz.rewardPerAnswerPaise,
    rewardPaise => quizApi.setReward(childUserId, rewardPaise),
    refetchData,
  );
  const label = t('quiz.reward');
  return (
    <Card>
      <FieldGroup label={label}>
        <ChipGroup
          label={label}
          choices={REWARDS_PAISE.map(value => ({
            value,
            label: value === 0 ? t('actions.off') : formatRupees(value),
          }))}
          value={write.value}
          onChange={write.selectValue}
        />
      </FieldGroup>
      <HintText>{t('quiz.rewardHint')}</HintText>
      <WriteNotice write={write} />
    </Card>
  );
};

const ChildQuizScreen = ({
  route: {params},
}: ScreenProps<'ChildQuiz'>): ReactElement => (
  <QuizResultList {...params} header={<QuizRewardCard {...params} />} />
);

export default ChildQuizScreen;
