import {type Category, categorySchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChoiceControls';
import {FieldGroup} from '../../components/TextField';
import {useIsNarrow} from '../../theme/useIsNarrow';

export const CategoryChips = ({
  value,
  onChange,
}: {
  value: Category | undefined;
  onChange(category: Category): void;
}): ReactElement => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <FieldGroup label={t('ledger.category')}>
      <ChipGroup
        label={t('ledger.category')}
        chipClassName={isNarrow ? 'w-[40%] grow' : 'min-w-[30%] grow'}
        choices={categorySchema.options.map(category => ({
          value: category,
          label: t(`categories.${category}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldGroup>
  );
};
