import {getLargestPaymentPaise, newMoneyRequestSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {amountTextSchema, getTypedPaise} from '../../forms/amountText';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAskAction} from '../../presentation/descriptions';
import type {ScreenProps} from '../../routes/types';
import {overrideApi} from '../../services/api/limitOverrides';
import {useOwnOverview} from '../../state/session';

const formSchema = newMoneyRequestSchema.extend({
  amountPaise: amountTextSchema,
});

/** Asks before buying something that the limits or the balance would decline. */
const OverrideFormScreen = ({
  navigation,
}: ScreenProps<'OverrideForm'>): ReactElement => {
  const {t} = useTranslation();
  const overview = useOwnOverview();
  const write = useWrite({isMoneyAction: true});
  const {control, handleSubmit, watch, formState} = useZodForm(formSchema, {
    amountPaise: '',
    reason: '',
  });
  const amountPaise = getTypedPaise(watch('amountPaise'));
  const shortfallPaise = amountPaise - overview.account.balancePaise;
  const submitForm = handleSubmit(request =>
    write.sendWrite(overrideApi.requestOverride(request), () =>
      navigation.popTo('ChildTabs', {screen: 'ChildHome'}),
    ),
  );

  return (
    <FormScreen
      write={write}
      submitLabel={describeAskAction(overview)}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('override.price')}
          hint={t('override.explained')}
          isLarge
          autoFocus
        />
        <TextField
          control={control}
          name="reason"
          label={t('request.reason')}
        />
      </Card>
      {shortfallPaise > 0 && (
        <Notice message={t('override.alsoAsksFor', {shortfallPaise})} />
      )}
      {amountPaise > 0 && amountPaise <= getLargestPaymentPaise(overview) && (
        <Notice tone="positive" message={t('override.unneeded')} />
      )}
    </FormScreen>
  );
};

export default OverrideFormScreen;
