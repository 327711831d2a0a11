import {jarFieldsSchema, jarIconSchema, type SavingsJar} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Card, RowCard} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormScreen} from '../../components/FormScreen';
import {IconPicker} from '../../components/IconPicker';
import {SwitchRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {MoneyActionButton} from '../../components/WriteButton';
import {getAmountText, optionalRupeesTextSchema} from '../../forms/amountText';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {savingsApi} from '../../services/api/savings';

const formSchema = jarFieldsSchema.required().extend({
  targetPaise: optionalRupeesTextSchema.pipe(
    jarFieldsSchema.shape.targetPaise.unwrap(),
  ),
});

const CloseJarSheet = ({
  jar,
  onClosed,
  onDismiss,
}: {
  jar: SavingsJar;
  onClosed(): void;
  onDismiss(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const write = useMoneyWrite('jar_move', jar.id, useSubjectUserId());
  return (
    <ConfirmSheet
      title={t('savings.closeTitle', jar)}
      message={t('savings.closeMessage')}
      confirmLabel={t('savings.closeConfirm')}
      write={write}
      onConfirm={() =>
        write.sendWrite(savingsApi.closeJar(jar.id), jar.balancePaise, onClosed)
      }
      onClose={onDismiss}
    />
  );
};

const JarFormScreen = ({
  navigation,
  route,
}: ScreenProps<'JarForm'>): ReactElement => {
  const {childUserId, jar} = route.params;
  const {t} = useTranslation();
  const write = useWrite();
  const [isClosing, setIsClosing] = useState(false);
  const {control, handleSubmit, formState, pickEditedValues} = useZodForm(
    formSchema,
    {
      goalName: jar?.goalName ?? '',
      targetPaise: getAmountText(jar?.targetPaise),
      icon: jar?.icon ?? 'piggy-bank',
      isPrimary: jar?.isPrimary ?? false,
    },
  );
  const icon = useController({control, name: 'icon'}).field;
  const isPrimary = useController({control, name: 'isPrimary'}).field;
  useScreenTitle(jar && t('savings.editTitle'));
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
      submitLabel={t('savings.save')}
      hasUnsavedChanges={formState.isDirty && !isClosing}
      onSubmit={submitForm}>
      <Card>
        <TextField
          control={control}
          name="goalName"
          label={t('savings.goalName')}
        />
        <AmountField
          control={control}
          name="targetPaise"
          label={t('savings.target')}
        />
        <IconPicker
          label={t('savings.icon')}
          icons={jarIconSchema.options}
          value={icon.value}
          onChange={icon.onChange}
        />
      </Card>
      {!jar?.isPrimary && (
        <RowCard>
          <SwitchRow
            title={t('savings.makePrimary')}
            subtitle={t('savings.primaryDetail')}
            value={isPrimary.value}
            onChange={isPrimary.onChange}
          />
        </RowCard>
      )}
      {jar && !jar.isPrimary && (
        <MoneyActionButton
          variant="danger"
          label={t('savings.close')}
          onPress={() => setIsClosing(true)}
        />
      )}

      {jar && isClosing && (
        <CloseJarSheet
          jar={jar}
          onClosed={leaveClosedJar}
          onDismiss={() => setIsClosing(false)}
        />
      )}
    </FormScreen>
  );
};

export default JarFormScreen;
