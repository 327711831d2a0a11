import {
  addDays,
  allowanceRuleSchema,
  getIndiaDate,
  getLatestDueDate,
  getMonthlyCostPaise,
  getNextRunDate,
  getPayday,
  getSavingsSharePaise,
  getWeekday,
  rupeesTextSchema,
  SECOND_MS,
} from '@potli/common';
import {useDeferredValue, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Avatar} from '../../components/Avatar';
import {Card, GroupHeading, RowCard} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {DiscardGuard} from '../../components/DiscardGuard';
import {ListRow, SwitchRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Stepper} from '../../components/Stepper';
import {SubmitButton} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useServerTime} from '../../hooks/useServerTime';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAllowanceSplit} from '../../presentation/descriptions';
import {listWeekdayChoices} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {allowanceApi} from '../../services/api/allowances';
import {useChild} from '../../state/session';
import {ImmediateRunNotice, RunCalendar} from './AllowancePreview';
import {RecentRunsCard} from './AllowanceRunRow';

const PRESETS_PAISE = [50_00, 100_00, 200_00, 500_00];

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
    <Stepper
      text={t('fields.percent', {percent})}
      decreaseLabel={t('allowance.saveLess')}
      increaseLabel={t('allowance.saveMore')}
      canDecrease={percent > 0}
      canIncrease={percent < 100}
      onStep={direction =>
        onChange(Math.min(Math.max(percent + direction * PERCENT_STEP, 0), 100))
      }
    />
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
  // The calendar is below the first viewport, so it renders after the first frame.
  const shouldRenderCalendar = useDeferredValue(true, false);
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
    ? getNextRunDate(
        weekday.value,
        today,
        allowance?.lastRunOn ?? null,
        allowance?.nextRunOn,
      )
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
              ? t('allowance.nextRun', {
                  nextRunOn,
                  secondRunOn: getPayday(weekday.value, nextRunOn, 1),
                })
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
      <ChipGroup
        label={t('allowance.weekday')}
        chipClassName="w-[22%]"
        choices={listWeekdayChoices()}
        value={weekday.value}
        onChange={weekday.onChange}
      />
      <RowCard>
        <ListRow
          title={t('allowance.share')}
          subtitle={
            describeAllowanceSplit({amountPaise, savingsPaise}) ||
            t('allowance.noShare')
          }
          control={
            <PercentStepper
              percent={savingsPercent.value}
              onChange={savingsPercent.onChange}
            />
          }
        />
      </RowCard>
      {nextRunOn && shouldRenderCalendar && (
        <RunCalendar
          weekday={weekday.value}
          nextRunOn={nextRunOn}
          onSelectWeekday={weekday.onChange}
        />
      )}
      {allowance?.lastRunOn ? (
        <RecentRunsCard childUserId={childUserId} />
      ) : null}
      <DiscardGuard hasUnsavedChanges={formState.isDirty} write={write} />
    </Screen>
  );
};

export default AllowanceFormScreen;
