import type {TaskDefinition} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/Sheet';
import {useWrite} from '../../hooks/useWrite';
import {taskApi} from '../../services/api/tasks';

interface Props {
  definition: TaskDefinition;
  onDeleted(): void;
  onClose(): void;
}

export const DeleteTaskSheet = ({
  definition,
  onDeleted,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  return (
    <ConfirmSheet
      title={t('tasks.deleteTitle', definition)}
      message={t('tasks.deleteMessage')}
      confirmLabel={t('tasks.deleteConfirm')}
      write={write}
      onConfirm={() =>
        write.sendWrite(taskApi.deleteDefinition(definition.id), () =>
          onDeleted(),
        )
      }
      onClose={onClose}
    />
  );
};
