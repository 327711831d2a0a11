import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {getEntryDay} from '../../presentation/formatters';
import {ledgerApi} from '../../services/api/ledger';
import {getServerDate} from '../../services/api/serverTime';
import {ActivityItemRow} from '../activity/ActivityItemRow';
import {EmptyHistory} from '../activity/EmptyHistory';
import {useHistorySearch} from '../activity/useHistorySearch';
import {ActivityCalendar} from './ActivityCalendar';
import type {SegmentProps} from './segmentProps';

export const ActivityView = ({
  childUserId,
  header,
}: SegmentProps): ReactElement => {
  const {t} = useTranslation();
  const [calendar, setCalendar] = useState<{
    date: string;
    scrollRequestId: number;
  }>();
  const {filter, isFiltered, controls} = useHistorySearch(childUserId);
  const date = calendar?.date;
  const result = usePagedQuery(
    ledgerApi.listActivity({userId: childUserId, ...(date ? {date} : filter)}),
  );
  return (
    <PagedList
      result={result}
      scrollRequestId={calendar?.scrollRequestId}
      header={
        <>
          {header}
          <Button
            variant="text"
            isCompact
            className="-my-2 self-end"
            icon={date ? 'format-list-bulleted' : 'calendar-month'}
            label={date ? t('spending.showList') : t('spending.showCalendar')}
            onPress={() =>
              setCalendar(
                date ? undefined : {date: getServerDate(), scrollRequestId: 0},
              )
            }
          />
          {calendar ? (
            <ActivityCalendar
              childUserId={childUserId}
              selectedDate={calendar.date}
              onSelectDate={selectedDate =>
                setCalendar({
                  date: selectedDate,
                  scrollRequestId: calendar.scrollRequestId + 1,
                })
              }
              onChangeMonth={selectedDate =>
                setCalendar({date: selectedDate, scrollRequestId: 0})
              }
            />
          ) : (
            controls
          )}
        </>
      }
      getGroupTitle={getEntryDay}
      renderRow={item => <ActivityItemRow item={item} />}
      emptyState={
        date ? (
          <HintText className="p-4 text-center">
            {t('spending.emptyDay', {date})}
          </HintText>
        ) : (
          <EmptyHistory isFiltered={isFiltered} />
        )
      }
    />
  );
};
