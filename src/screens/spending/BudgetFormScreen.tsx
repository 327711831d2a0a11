import {
  amountSchema,
  categorySchema,
  formatRupees,
  getUnsavedAllowancePaise,
  suggestBudget,
  sumBy,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {AmountField} from '../../components/AmountField';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {DetailRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {
  getAmountText,
  getTypedPaise,
  isZeroText,
  optionalRupeesTextSchema,
} from '../../forms/amountText';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {joinLines} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {spendingApi} from '../../services/api/spending';
import {useOwnOverview} from '../../state/session';

// A typed zero clears its category, as a blank does.
const formSchema = z.record(
  categorySchema,
  z
    .string()
    .transform(text => (isZeroText(text) ? '' : text))
    .pipe(optionalRupeesTextSchema)
    .pipe(amountSchema.nullable()),
);

const BudgetFormScreen = ({
  navigation,
  route,
}: ScreenProps<'BudgetForm'>): ReactElement => {
  const {t} = useTranslation();
  const {budget} = route.params;
  const incomePaise = getUnsavedAllowancePaise(useOwnOverview());
  const suggestions = budget.categories.every(row => row.plannedPaise === null)
    ? suggestBudget(budget, incomePaise)
    : [];
  const write = useWrite();
  const {control, handleSubmit, watch, formState} = useZodForm(
    formSchema,
    Object.fromEntries(
      budget.categories.map((row, index) => [
        row.category,
        getAmountText(row.plannedPaise ?? suggestions[index]),
      ]),
    ),
  );
  const submitForm = handleSubmit(amounts => {
    const plannedPaise = Object.fromEntries(
      Object.entries(amounts).filter(([, amountPaise]) => amountPaise !== null),
    );
    return write.sendWrite(spendingApi.saveBudget({plannedPaise}), () =>
      navigation.goBack(),
    );
  });
  return (
    <FormScreen
      write={write}
      submitLabel={t('budget.save')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      <Notice
        message={joinLines(
          suggestions.some(Boolean) && t('budget.suggested'),
          t('budget.explained'),
        )}
      />
      <Card>
        <View className="flex-row flex-wrap gap-3">
          {categorySchema.options.map(category => (
            <View key={category} className="w-[45%] grow">
              <AmountField
                control={control}
                name={category}
                label={t(`categories.${category}`)}
              />
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <DetailRow
          label={t('budget.total')}
          value={formatRupees(sumBy(Object.values(watch()), getTypedPaise))}
          isBold
        />
        {incomePaise > 0 && (
          <DetailRow
            label={t('budget.income')}
            value={formatRupees(incomePaise)}
          />
        )}
      </Card>
    </FormScreen>
  );
};

export default BudgetFormScreen;
