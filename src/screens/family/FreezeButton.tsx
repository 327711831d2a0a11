import type {AccountStatus, ChildSummary} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {getFirstName} from '../../presentation/formatters';
import {familyApi} from '../../services/api/families';

export const FreezeButton = ({child}: {child: ChildSummary}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const [requestedStatus, setRequestedStatus] = useState<AccountStatus>();
  const name = getFirstName(child.user.name);
  const oppositeStatus =
    child.account.status === 'frozen' ? 'active' : 'frozen';
  const closeSheet = (): void => setRequestedStatus(undefined);
  return (
    <>
      <Button
        variant="inverse"
        isCompact
        className="grow"
        icon={oppositeStatus === 'frozen' ? 'snowflake' : 'lock-open'}
        label={t(`statusChanges.${oppositeStatus}.action`)}
        onPress={() => setRequestedStatus(oppositeStatus)}
      />
      {requestedStatus && (
        <Sheet
          title={t(`statusChanges.${requestedStatus}.title`, {name})}
          footer={
            <SubmitButton
              write={write}
              label={t(`statusChanges.${requestedStatus}.confirm`)}
              onPress={() =>
                write.sendWrite(
                  familyApi.setChildStatus(child.user.id, requestedStatus),
                  closeSheet,
                )
              }
            />
          }
          onClose={closeSheet}>
          <AppText>{t(`statusChanges.${requestedStatus}.message`)}</AppText>
        </Sheet>
      )}
    </>
  );
};
