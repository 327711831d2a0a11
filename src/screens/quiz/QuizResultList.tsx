import {getIndiaDate} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, HintText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {formatDay} from '../../presentation/formatters';
import {quizApi} from '../../services/api/quizzes';
import {getScoreStyle} from './scoreStyle';

/** A screen that lists a child's past results under `header`. */
export const QuizResultList = ({
  childUserId,
  header,
}: {
  childUserId: string;
  header: ReactElement;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useChildTitle('quiz');
  const result = usePagedQuery(quizApi.listAttempts(childUserId));
  return (
    <PagedList
      result={result}
      header={header}
      getGroupTitle={() => t('quiz.results')}
      renderRow={attempt => (
        <ListRow
          leading={<IconCircle {...getScoreStyle(attempt)} />}
          title={attempt.title}
          subtitle={formatDay(getIndiaDate(attempt.submittedAt))}
          trailing={<AppText isBold>{t('quiz.score', attempt)}</AppText>}
          onPress={() =>
            navigation.navigate('QuizReview', {
              childUserId,
              attemptId: attempt.id,
            })
          }
        />
      )}
      emptyState={
        <HintText className="p-4 text-center">{t('quiz.noResults')}</HintText>
      }
    />
  );
};
