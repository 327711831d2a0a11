import {newMoneyRequestSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountCard} from '../../components/AmountCard';
import {FormScreen} from '../../components/FormScreen';
import {IconCircle} from '../../components/Icon';
import {TextField} from '../../components/TextField';
import {useServices} from '../../context/ServicesContext';
import {amountTextSchema} from '../../forms/amountText';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAskAction} from '../../presentation/descriptions';
import {joinDetails} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {transferApi} from '../../services/api/transfers';
import {useOwnOverview} from '../../state/session';
import {PastRequestsButton} from './PastRequestsButton';

const PRESETS_PAISE = [20_00, 50_00, 100_00, 200_00];
const formSchema = newMoneyRequestSchema.extend({
  amountPaise: amountTextSchema,
});

const MoneyRequestFormScreen = ({
  navigation,
}: ScreenProps<'MoneyRequestForm'>): ReactElement => {
  const {t} = useTranslation();
  const {playSuccessHaptic} = useServices();
  const overview = useOwnOverview();
  const write = useWrite({isMoneyAction: true});
  const {control, handleSubmit, formState} = useZodForm(formSchema, {
    amountPaise: '',
    reason: '',
  });
  const submitForm = handleSubmit(request =>
    write.sendWrite(transferApi.createMoneyRequest(request), () => {
      playSuccessHaptic();
      navigation.goBack();
    }),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={describeAskAction(overview)}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      <AmountCard
        control={control}
        name="amountPaise"
        image={<IconCircle icon="account-heart" size={56} />}
        title={joinDetails(overview.parentName, overview.otherParentName)}
        presetsPaise={PRESETS_PAISE}>
        <TextField
          control={control}
          name="reason"
          label={t('request.reason')}
        />
      </AmountCard>
      <PastRequestsButton />
    </FormScreen>
  );
};

export default MoneyRequestFormScreen;
