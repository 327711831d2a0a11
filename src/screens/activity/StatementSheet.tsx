import {getMonth, getMonthPeriod} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {ChipGroup} from '../../components/ChoiceControls';
import {PeriodStepper} from '../../components/PeriodPicker';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {ledgerApi} from '../../services/api/ledger';
import {getServerDate} from '../../services/api/serverTime';
import {useChildren, useUser} from '../../state/session';

/** `userId` is the member whose account is selected at first. A parent stands for the wallet. */
export const StatementSheet = ({
  userId,
  month,
  onClose,
}: {
  userId: string;
  month: string | undefined;
  onClose(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const {api} = useSession();
  const {shareCsvFile} = useServices();
  const user = useUser();
  const children = useChildren();
  const {runAction, ...status} = useAsyncAction();
  const [selectedUserId, setSelectedUserId] = useState(userId);
  const [date, setDate] = useState(
    month ? getMonthPeriod(month).firstDate : getServerDate(),
  );
  const choices = [
    {value: user.id, label: t('statement.wallet')},
    ...children.map(child => ({
      value: child.user.id,
      label: child.user.displayName,
    })),
  ];

  async function shareStatement(): Promise<void> {
    const csv = await api.sendRequest(
      ledgerApi.getStatement(selectedUserId, getMonth(date)),
    );
    await shareCsvFile(`potli-${getMonth(date)}`, csv);
  }

  return (
    <Sheet
      title={t('statement.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          write={status}
          icon="share-variant"
          label={t('statement.share')}
          onPress={() => runAction(shareStatement)}
        />
      }>
      {user.role === 'parent' && (
        <ChipGroup
          label={t('statement.account')}
          choices={choices}
          value={selectedUserId}
          onChange={setSelectedUserId}
        />
      )}
      <PeriodStepper unit="month" date={date} onChange={setDate} />
      <HintText>{t('statement.explained')}</HintText>
    </Sheet>
  );
};
