import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {getEntryDay} from '../../presentation/formatters';
import {ledgerApi} from '../../services/api/ledger';
import {getServerDate} from '../../services/api/serverTime';
import {TransactionRow} from '../activity/TransactionRow';
import {ActivityCalendar} from './ActivityCalendar';
import type {SegmentProps} from './segmentProps';

/** Transactions by day. With the calendar open, those of the selected day. */
export const ActivityView = ({
  childUserId,
  header,
}: SegmentProps): ReactElement => {
  const {t} = useTranslation();
  const [date, setDate] = useState<string>();
  const result = usePagedQuery(
    ledgerApi.listEntries({userId: childUserId, date}),
  );
  return (
    <PagedList
      result={result}
      header={
        <>
          {header}
          <Button
            variant="text"
            isCompact
            className="-my-2 self-end"
            icon={date ? 'format-list-bulleted' : 'calendar-month'}
            label={date ? t('spending.showList') : t('spending.showCalendar')}
            onPress={() => setDate(date ? undefined : getServerDate())}
          />
          {date ? (
            <ActivityCalendar
              childUserId={childUserId}
              selectedDate={date}
              onSelectDate={setDate}
            />
          ) : null}
        </>
      }
      getGroupTitle={getEntryDay}
      renderRow={entry => <TransactionRow entry={entry} userId={childUserId} />}
      emptyState={
        date ? (
          <HintText className="p-4 text-center">
            {t('spending.emptyDay', {date})}
          </HintText>
        ) : (
          <EmptyState
            icon="credit-card"
            title={t('ledger.empty')}
            message={t('ledger.emptyMessage')}
          />
        )
      }
    />
  );
};
