import type {AccountStatus, ChildSummary} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {familyApi} from '../../services/api/families';

export const FreezeButton = ({
  child: {user, account},
}: {
  child: ChildSummary;
}): ReactElement => {
  const {t} = useTranslation();
  const [requestedStatus, setRequestedStatus] = useState<AccountStatus>();
  const name = user.displayName;
  const oppositeStatus = account.status === 'frozen' ? 'active' : 'frozen';

  return (
    <>
      <Button
        variant="outline"
        isCompact
        className="grow"
        icon={oppositeStatus === 'frozen' ? 'snowflake' : 'lock-open'}
        label={t(`statusChanges.${oppositeStatus}.action`)}
        onPress={() => setRequestedStatus(oppositeStatus)}
      />
      {requestedStatus && (
        <ConfirmWriteSheet
          variant="primary"
          title={t(`statusChanges.${requestedStatus}.title`, {name})}
          message={t(`statusChanges.${requestedStatus}.message`, {name})}
          confirmLabel={t(`statusChanges.${requestedStatus}.confirm`)}
          request={familyApi.setChildStatus(user.id, requestedStatus)}
          onClose={() => setRequestedStatus(undefined)}
        />
      )}
    </>
  );
};
