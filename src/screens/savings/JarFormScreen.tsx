import {
  awaitsFirstGoal,
  isGoalReplaced,
  jarFieldsSchema,
  jarIconSchema,
} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Card, RowCard} from '../../components/Card';
import {DatePickerRow} from '../../components/DatePickerRow';
import {FormScreen} from '../../components/FormScreen';
import {IconPicker} from '../../components/IconPicker';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {MoneyActionButton} from '../../components/WriteButton';
import {
  getAmountText,
  getTypedPaise,
  optionalRupeesTextSchema,
} from '../../forms/amountText';
import {useChildOverview} from '../../hooks/useQuery';
import {useChildTitle, useScreenTitle} from '../../hooks/useScreenTitle';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {savingsApi} from '../../services/api/savings';
import {getServerDate} from '../../services/api/serverTime';
import {CloseJarSheet} from './CloseJarSheet';

const formSchema = jarFieldsSchema
  .omit({autoDepositPaise: true})
  .required()
  .extend({
    targetPaise: optionalRupeesTextSchema.pipe(
      jarFieldsSchema.shape.targetPaise.unwrap(),
    ),
  });

const JarFormScreen = ({
  navigation,
  route,
}: ScreenProps<'JarForm'>): ReactElement => {
  const {childUserId} = route.params;
  const jars = useChildOverview(childUserId).data?.savingsJars ?? [];
  const jar =
    jars.find(({id}) => id === route.params.jar?.id) ?? route.params.jar;
  const otherJars = jars.filter(({id}) => id !== jar?.id);
  const {t} = useTranslation();
  const write = useWrite();
  const [isClosing, setIsClosing] = useState(false);
  const {control, handleSubmit, setFocus, watch, formState, pickEditedValues} =
    useZodForm(formSchema, {
      goalName: jar?.goalName ?? '',
      targetPaise: getAmountText(jar?.targetPaise),
      targetDate: jar?.targetDate ?? null,
      icon: jar?.icon ?? 'piggy-bank',
      isPrimary: jar?.isPrimary ?? false,
    });
  const icon = useController({control, name: 'icon'}).field;
  const isPrimary = useController({control, name: 'isPrimary'}).field;
  const targetDate = useController({control, name: 'targetDate'}).field;
  const withdrawsMatch =
    jar !== undefined &&
    jar.matchPaise > 0 &&
    isGoalReplaced(jar, {
      goalName: watch('goalName').trim(),
      targetPaise: getTypedPaise(watch('targetPaise')),
    });
  useScreenTitle(jar && t('savings.editTitle'));
  useChildTitle(jar ? 'editJar' : 'newJar');
  const submitForm = handleSubmit(values =>
    write.sendWrite(
      jar
        ? savingsApi.updateJar(jar.id, pickEditedValues(values))
        : savingsApi.createJar({childUserId, ...values}),
      () => navigation.goBack(),
    ),
  );

  function leaveClosedJar(): void {
    const isOverJarScreen = navigation.getState().routes.at(-2)?.name === 'Jar';
    navigation.pop(isOverJarScreen ? 2 : 1);
  }

  return (
    <FormScreen
      write={write}
      submitLabel={
        withdrawsMatch ? t('savings.saveWithoutMatch', jar) : t('savings.save')
      }
      hasUnsavedChanges={formState.isDirty && !isClosing}
      onSubmit={submitForm}>
      <Card>
        <TextField
          control={control}
          name="goalName"
          label={t('savings.goalName')}
          autoFocus={!jar}
          onNext={() => setFocus('targetPaise')}
        />
        <AmountField
          control={control}
          name="targetPaise"
          label={t('savings.target')}
        />
        {withdrawsMatch && (
          <Notice tone="warning" message={t('savings.matchWarning', jar)} />
        )}
        <IconPicker
          label={t('savings.icon')}
          icons={jarIconSchema.options}
          value={icon.value}
          onChange={icon.onChange}
        />
      </Card>
      <RowCard>
        <DatePickerRow
          label={t('savings.targetDate')}
          value={targetDate.value}
          minDate={getServerDate()}
          onChange={targetDate.onChange}
          onClear={() => targetDate.onChange(null)}
        />
        {!jar?.isPrimary && (jar || !awaitsFirstGoal(jars)) && (
          <SwitchRow
            title={t('savings.makePrimary')}
            subtitle={t('savings.primaryDetail')}
            value={isPrimary.value}
            onChange={isPrimary.onChange}
          />
        )}
      </RowCard>
      {jar && otherJars.length > 0 && (
        <MoneyActionButton
          variant="danger"
          label={t('savings.close')}
          onPress={() => setIsClosing(true)}
        />
      )}

      {jar && isClosing && (
        <CloseJarSheet
          jar={jar}
          otherJars={otherJars}
          onClosed={leaveClosedJar}
          onDismiss={() => setIsClosing(false)}
        />
      )}
    </FormScreen>
  );
};

export default JarFormScreen;
