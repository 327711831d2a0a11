import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useSession} from '../../context/SessionContext';
import {getErrorMessage} from '../../presentation/errorMessages';
import {joinDetails, joinLines} from '../../presentation/formatters';
import {useUnsentCashEntries} from '../../state/unsentCash';

export const UnsentCashNotices = (): ReactElement => {
  const {t} = useTranslation();
  const {cashOutbox, reportUnexpectedError} = useSession();
  const items = useUnsentCashEntries();
  return (
    <>
      {items.map(({key, entry, refusal}) => (
        <Notice
          key={key}
          tone="warning"
          icon="cash-clock"
          message={joinLines(
            joinDetails(
              t(`cash.summary.${entry.direction}`, entry),
              entry.note,
            ),
            refusal ? getErrorMessage(refusal) : t('cash.unsent'),
          )}>
          {refusal && (
            <Button
              variant="text"
              isCompact
              label={t('actions.delete')}
              onPress={() =>
                cashOutbox.removeItem(key).catch(reportUnexpectedError)
              }
            />
          )}
        </Notice>
      ))}
    </>
  );
};
