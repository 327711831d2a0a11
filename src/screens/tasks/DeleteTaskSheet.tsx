import type {TaskDefinition} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {taskApi} from '../../services/api/tasks';

interface Props {
  definition: TaskDefinition;
  onDeleted?(): void;
  onClose(): void;
}

export const DeleteTaskSheet = ({
  definition,
  onDeleted,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <ConfirmWriteSheet
      title={t('tasks.deleteTitle', definition)}
      message={t('tasks.deleteMessage')}
      confirmLabel={t('tasks.deleteConfirm')}
      request={taskApi.deleteDefinition(definition.id)}
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
};
