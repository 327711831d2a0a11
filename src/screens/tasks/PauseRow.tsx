import {countDaysBetween, listDates, type TaskPause} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {ThemedCalendar} from '../../components/ThemedCalendar';
import {SubmitButton} from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import {describePause} from '../../presentation/taskText';
import {getServerDate} from '../../services/api/serverTime';
import {taskApi} from '../../services/api/tasks';
import {useChild} from '../../state/session';

interface Props {
  childUserId: string;
  pause: TaskPause | null;
}

const PauseSheet = ({
  childUserId,
  pause,
  onClose,
}: Props & {onClose(): void}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const [selectedDates, setSelectedDates] = useState(
    pause ? [pause.startsOn, pause.endsOn] : [],
  );
  const [startsOn, endsOn = startsOn] = [...selectedDates].sort();
  const range = startsOn && endsOn ? {startsOn, endsOn} : undefined;
  const pausedDates = range
    ? listDates(
        range.startsOn,
        countDaysBetween(range.startsOn, range.endsOn) + 1,
      )
    : [];

  const footer = (
    <>
      <SubmitButton
        write={write}
        isDisabled={!range}
        label={range ? t('pause.save', range) : t('pause.pickDays')}
        onPress={() =>
          range &&
          write.sendWrite(taskApi.savePause(childUserId, range), onClose)
        }
      />
      {pause && (
        <Button
          variant="text"
          label={t('pause.end')}
          onPress={() =>
            write.sendWrite(taskApi.endPause(childUserId), onClose)
          }
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t('pause.sheetTitle', {
        name: useChild(childUserId).user.displayName,
      })}
      footer={footer}
      onClose={onClose}>
      <HintText>{t('pause.explained')}</HintText>
      <ThemedCalendar
        initialDate={getServerDate()}
        markedDates={Object.fromEntries(
          pausedDates.map(date => [date, {selected: true}]),
        )}
        onDayPress={({dateString}) =>
          setSelectedDates(
            selectedDates.length === 1
              ? [...selectedDates, dateString]
              : [dateString],
          )
        }
      />
    </Sheet>
  );
};

export const PauseRow = (props: Props): ReactElement => {
  const {t} = useTranslation();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle icon="beach" color="warning" />}
        title={t('pause.title')}
        subtitle={props.pause ? describePause(props.pause) : t('actions.off')}
        onPress={openSheet}
      />
      {isOpen && <PauseSheet {...props} onClose={closeSheet} />}
    </RowCard>
  );
};
