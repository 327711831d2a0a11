import type {SavingsJar} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChoiceControls';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {dismissSheets} from '../../components/Sheet';
import {FieldGroup} from '../../components/TextField';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {joinLines} from '../../presentation/formatters';
import {savingsApi} from '../../services/api/savings';

interface Props {
  jar: SavingsJar;
  otherJars: SavingsJar[];
  onClosed(): void;
  onDismiss(): void;
}

export const CloseJarSheet = ({
  jar,
  otherJars,
  onClosed,
  onDismiss,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const write = useMoneyWrite('jar_move', jar.id, useSubjectUserId());
  const [nextJarId, setNextJarId] = useState(otherJars[0]?.id);
  return (
    <ConfirmSheet
      title={t('savings.closeTitle', jar)}
      message={joinLines(
        t('savings.closeMessage'),
        jar.matchPaise > 0 && t('savings.matchWarning', jar),
      )}
      confirmLabel={t('savings.closeConfirm')}
      write={write}
      onConfirm={() =>
        write.sendWrite(
          savingsApi.closeJar(jar.id, nextJarId),
          jar.balancePaise,
          () => dismissSheets().then(onClosed),
        )
      }
      onClose={onDismiss}>
      {jar.isPrimary && (
        <FieldGroup label={t('savings.nextPrimary')}>
          <ChipGroup
            label={t('savings.nextPrimary')}
            choices={otherJars.map(({id, goalName}) => ({
              value: id,
              label: goalName,
            }))}
            value={nextJarId}
            onChange={setNextJarId}
          />
        </FieldGroup>
      )}
    </ConfirmSheet>
  );
};
