import {
  addDays,
  allowanceRuleSchema,
  getIndiaDate,
  getLatestDueDate,
  getMonthlyCostPaise,
  getNextRunDate,
  getSavingsSharePaise,
  getWeekday,
  rupeesTextSchema,
  SECOND_MS,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountField} from '../../components/AmountField';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/Button';
import {Card, GroupHeading, RowCard} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {DiscardGuard} from '../../components/DiscardGuard';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useServerTime} from '../../hooks/useServerTime';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAllowanceSplit} from '../../presentation/descriptions';
import {formatWeekday} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {allowanceApi} from '../../services/api/allowances';
import {useChild} from '../../state/session';
import {ImmediateRunNotice, RunCalendar} from './AllowancePreview';
import {RecentRunsCard} from './AllowanceRunRow';

const PRESETS_PAISE = [50_00, 100_00, 200_00, 500_00];
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const PERCENT_STEP = 5;

const formSchema = allowanceRuleSchema.extend({
  amountPaise: rupeesTextSchema.pipe(allowanceRuleSchema.shape.amountPaise),
});

const PercentStepper = ({
  percent,
  onChange,
}: {
  percent: number;
  onChange(percent: number): void;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <View className="-mr-2 flex-row items-center">
      <IconButton
        icon="minus-circle-outline"
        label={t('allowance.saveLess')}
        isDisabled={percent === 0}
        onPress={() => onChange(Math.max(percent - PERCENT_STEP, 0))}
      />
      <AppText
        isBold
        accessibilityLiveRegion="polite"
        className="min-w-11 text-center">
        {t('fields.percent', {percent})}
      </AppText>
      <IconButton
        icon="plus-circle-outline"
        label={t('allowance.saveMore')}
        isDisabled={percent === 100}
        onPress={() => onChange(Math.min(percent + PERCENT_STEP, 100))}
      />
    </View>
  );
};

const AllowanceFormScreen = ({
  navigation,
  route,
}: ScreenProps<'AllowanceForm'>): ReactElement => {
  const {childUserId} = route.params;
  const {t} = useTranslation();
  const {user, allowance} = useChild(childUserId);
  const now = useServerTime(10 * SECOND_MS);
  const write = useWrite({isMoneyAction: true});
  const today = getIndiaDate(now);
  useChildTitle('allowance');
  const {control, handleSubmit, watch, formState, pickEditedValues} =
    useZodForm(
      formSchema,
      {
        childUserId,
        amountPaise: getAmountText(allowance?.amountPaise),
        weekday: allowance?.weekday ?? getWeekday(addDays(today, 1)),
        enabled: allowance?.enabled ?? true,
        savingsPercent: allowance?.savingsPercent ?? 0,
      },
      {followsDefaults: true},
    );
  const enabled = useController({control, name: 'enabled'}).field;
  const weekday = useController({control, name: 'weekday'}).field;
  const savingsPercent = useController({control, name: 'savingsPercent'}).field;

  const amountPaise = getTypedPaise(watch('amountPaise'));
  const savingsPaise = getSavingsSharePaise(amountPaise, savingsPercent.value);
  const nextRunOn = enabled.value
    ? getNextRunDate(weekday.value, today, allowance?.lastRunOn ?? null)
    : null;
  const submitForm = handleSubmit(rule =>
    write.sendWrite(
      allowanceApi.saveRule(
        allowance ? {...pickEditedValues(rule), childUserId} : rule,
      ),
      () => navigation.goBack(),
    ),
  );

  const footer = (
    <>
      {nextRunOn !== null &&
        nextRunOn <= getLatestDueDate(now) &&
        amountPaise > 0 && <ImmediateRunNotice amountPaise={amountPaise} />}

      <SubmitButton
        write={write}
        label={t('actions.save')}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <RowCard>
        <SwitchRow
          leading={<Avatar user={user} />}
          title={t('allowance.enabled')}
          subtitle={
            nextRunOn
              ? t('allowance.nextRun', {nextRunOn})
              : t('allowance.offDetail')
          }
          value={enabled.value}
          onChange={enabled.onChange}
        />
      </RowCard>
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('allowance.amount')}
          hint={
            amountPaise > 0
              ? t('allowance.monthlyCost', {
                  costPaise: getMonthlyCostPaise(amountPaise),
                })
              : t('allowance.source')
          }
          isLarge
          presetsPaise={PRESETS_PAISE}
        />
      </Card>
      <GroupHeading title={t('allowance.weekday')} />
      <SegmentedControl
        label={t('allowance.weekday')}
        choices={WEEKDAYS.map(value => ({
          value,
          label: formatWeekday(value, 'ddd'),
        }))}
        value={weekday.value}
        onChange={weekday.onChange}
      />
      <RowCard>
        <ListRow
          title={t('allowance.share')}
          subtitle={describeAllowanceSplit({amountPaise, savingsPaise})}
          control={
            <PercentStepper
              percent={savingsPercent.value}
              onChange={savingsPercent.onChange}
            />
          }
        />
      </RowCard>
      {nextRunOn && (
        <RunCalendar nextRunOn={nextRunOn} onSelectWeekday={weekday.onChange} />
      )}
      {allowance?.lastRunOn ? (
        <RecentRunsCard childUserId={childUserId} />
      ) : null}
      <DiscardGuard hasUnsavedChanges={formState.isDirty} write={write} />
    </Screen>
  );
};

export default AllowanceFormScreen;
