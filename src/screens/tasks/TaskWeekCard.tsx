import {
  addDays,
  canApproveUnsubmitted,
  DAYS_PER_WEEK,
  formatRupees,
  getWeekStart,
  listDates,
  sumBy,
  type Task,
  type TaskWeekRow,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {DetailRow} from '../../components/ListRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Stepper} from '../../components/Stepper';
import {useQuery} from '../../hooks/useQuery';
import {formatDate, formatWeek} from '../../presentation/formatters';
import {getServerDate, getServerTime} from '../../services/api/serverTime';
import {taskApi} from '../../services/api/tasks';
import type {ColorRole, IconName} from '../../theme/theme';

type WeekTask = TaskWeekRow['tasks'][number];
type DayState = Task['status'] | 'upcoming' | 'none';

const MARK_STYLES: Record<DayState, {icon: IconName; color: ColorRole}> = {
  approved: {icon: 'check-circle', color: 'positive'},
  submitted: {icon: 'check-circle-outline', color: 'link'},
  rejected: {icon: 'undo', color: 'warning'},
  expired: {icon: 'close-circle-outline', color: 'secondary'},
  open: {icon: 'circle-outline', color: 'link'},
  upcoming: {icon: 'circle-outline', color: 'field'},
  unknown: {icon: 'help-circle-outline', color: 'field'},
  none: {icon: 'minus', color: 'border'},
};

interface RowProps {
  row: TaskWeekRow;
  dates: string[];
  /** Called for work that a parent can still pay for. */
  onSelectTask?(task: WeekTask): void;
}

function sumEarnings({tasks}: TaskWeekRow): number {
  return sumBy(tasks, task =>
    task.status === 'approved' ? task.rewardPaise : 0,
  );
}

const WeekRow = ({row, dates, onSelectTask}: RowProps): ReactElement => {
  const {t} = useTranslation();

  function renderMark(date: string): ReactElement {
    const task = row.tasks.find(({occurrenceDate}) => occurrenceDate === date);
    const state =
      task?.status ?? (row.upcomingDates.includes(date) ? 'upcoming' : 'none');
    const isSelectable =
      onSelectTask && task && canApproveUnsubmitted(task, getServerTime());
    const {icon, color} = MARK_STYLES[state];
    return (
      <Pressable
        key={date}
        role={isSelectable ? 'button' : 'img'}
        aria-label={t(`weekMarks.${state}`, {title: row.title, date})}
        disabled={!isSelectable}
        className="h-11 flex-1 items-center justify-center active:opacity-60"
        onPress={() => task && onSelectTask?.(task)}>
        <Icon name={icon} color={color} size={26} />
      </Pressable>
    );
  }

  return (
    <View className="border-t border-border pt-2">
      <View className="flex-row items-center gap-2 px-4">
        <Icon name={row.icon} color="link" size={18} />
        <AppText variant="label" className="flex-1">
          {row.title}
        </AppText>
        <AppText variant="label" isBold>
          {formatRupees(sumEarnings(row))}
        </AppText>
      </View>
      <View className="flex-row">{dates.map(renderMark)}</View>
    </View>
  );
};

/** Each task's seven days, and what they earned. */
export const TaskWeekCard = ({
  childUserId,
  onSelectTask,
}: {childUserId: string} & Pick<RowProps, 'onSelectTask'>): ReactElement => {
  const {t} = useTranslation();
  const [weekOffset, setWeekOffset] = useState(0);
  const today = getServerDate();
  const weekStart = addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const result = useQuery(taskApi.getWeek(childUserId, weekStart));
  const dates = listDates(weekStart, DAYS_PER_WEEK);
  const rows = result.data?.rows;

  return (
    <View className="rounded-card bg-card pb-3 pt-1">
      <Stepper
        hasArrows
        text={formatWeek(weekStart)}
        decreaseLabel={t('periods.previous.week')}
        increaseLabel={t('periods.next.week')}
        canIncrease={weekOffset < 0}
        onStep={direction => setWeekOffset(weekOffset + direction)}
      />
      {!rows && <QueryPlaceholder result={result} />}
      {rows?.length === 0 && (
        <HintText className="px-4 text-center">
          {t('tasks.noneInWeek')}
        </HintText>
      )}
      {rows && rows.length > 0 && (
        <>
          <View aria-hidden className="flex-row pb-2">
            {dates.map(date => (
              <AppText
                key={date}
                variant="caption"
                color={date === today ? 'link' : 'secondary'}
                isBold={date === today}
                maxFontSizeMultiplier={1.2}
                className="flex-1 text-center">
                {formatDate(date, 'ddd')}
              </AppText>
            ))}
          </View>
          {rows.map(row => (
            <WeekRow
              key={row.definitionId}
              row={row}
              dates={dates}
              onSelectTask={onSelectTask}
            />
          ))}
          <View className="gap-1 border-t border-border px-4 pt-3">
            <DetailRow
              label={t('tasks.weekTotal')}
              value={formatRupees(sumBy(rows, sumEarnings))}
              isBold
            />
            {onSelectTask && (
              <AppText variant="subtitle" color="secondary">
                {t('tasks.lateApprovalHint')}
              </AppText>
            )}
          </View>
        </>
      )}
    </View>
  );
};
