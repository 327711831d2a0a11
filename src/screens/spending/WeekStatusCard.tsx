import {
  getBudgetStatus,
  getWeeklyCapPaise,
  type ChildSummary,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CapProgressBar} from '../../components/ProgressBar';
import {useQuery} from '../../hooks/useQuery';
import {joinDetails} from '../../presentation/formatters';
import {getServerDate} from '../../services/api/serverTime';
import {spendingApi} from '../../services/api/spending';

/** Leads with what is left of the plan or, with no plan, of the balance. */
export const WeekStatusCard = ({
  child,
}: {
  child: ChildSummary;
}): ReactElement => {
  const {t} = useTranslation();
  const {data: budget} = useQuery(spendingApi.getBudget(child.user.id));
  const status = budget && getBudgetStatus(budget, getServerDate());
  const {spentPaise, cashSpentPaise, cashWithdrawnPaise} = child.weekTotals;
  const capValues = {
    spentPaise: spentPaise - cashSpentPaise + cashWithdrawnPaise,
    capPaise: getWeeklyCapPaise(child.limits.dailyCapPaise),
  };
  return (
    <Card className="gap-2">
      {status && status.plannedPaise > 0 ? (
        <>
          <AppText
            variant="heading"
            color={status.remainingPaise < 0 ? 'negative' : 'foreground'}>
            {t(status.remainingPaise < 0 ? 'budget.over' : 'budget.planLeft', {
              ...status,
              differencePaise: Math.abs(status.remainingPaise),
            })}
          </AppText>
          <CapProgressBar
            spentPaise={status.spentPaise}
            capPaise={status.plannedPaise}
            label={t('budget.title')}
          />
          <AppText variant="label">
            {joinDetails(
              t('budget.spent', status),
              status.dailyPaise > 0 &&
                status.dayCount > 1 &&
                t('budget.daily', status),
            )}
          </AppText>
        </>
      ) : (
        <>
          <AppText variant="heading">
            {t('spending.balanceLeft', child.account)}
          </AppText>
          <AppText variant="label">{t('budget.spent', {spentPaise})}</AppText>
        </>
      )}
      <AppText variant="subtitle" color="secondary">
        {t('spending.ofCap', capValues)}
      </AppText>
    </Card>
  );
};
