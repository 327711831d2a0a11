import {limitsChangeSchema} from '@potli/common';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {HintText} from '../../components/AppText';
import {Card, RowCard} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {IconCircle} from '../../components/Icon';
import {SwitchRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {
  amountTextSchema,
  getAmountText,
  getTypedPaise,
} from '../../forms/amountText';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {spendingApi} from '../../services/api/spending';
import {useChild} from '../../state/session';
import {BlockedMerchantsRow} from './BlockedMerchantsRow';

const formSchema = limitsChangeSchema
  .required()
  .extend({dailyCapPaise: amountTextSchema, perTxnCapPaise: amountTextSchema});

const LimitsFormScreen = ({
  navigation,
  route,
}: ScreenProps<'LimitsForm'>): ReactElement => {
  const {childUserId, declineSummary} = route.params;
  const {t} = useTranslation();
  const {limits} = useChild(childUserId);
  useChildTitle('limits');
  const write = useWrite();
  const {control, handleSubmit, watch, formState, pickEditedValues} =
    useZodForm(
      formSchema,
      {
        childUserId,
        dailyCapPaise: getAmountText(limits.dailyCapPaise),
        perTxnCapPaise: getAmountText(limits.perTxnCapPaise),
        onlineEnabled: limits.onlineEnabled,
        inStoreEnabled: limits.inStoreEnabled,
        blockedMerchantGroups: limits.blockedMerchantGroups.filter(
          group => group !== 'unknown',
        ),
      },
      {followsDefaults: true},
    );
  const online = useController({control, name: 'onlineEnabled'}).field;
  const inStore = useController({control, name: 'inStoreEnabled'}).field;
  const blockedGroups = useController({
    control,
    name: 'blockedMerchantGroups',
  }).field;
  const isDailyCapLower =
    getTypedPaise(watch('dailyCapPaise')) <
    getTypedPaise(watch('perTxnCapPaise'));
  const submitForm = handleSubmit(change =>
    write.sendWrite(
      spendingApi.saveLimits({...pickEditedValues(change), childUserId}),
      () => navigation.goBack(),
    ),
  );
  return (
    <FormScreen
      write={write}
      submitLabel={t('actions.save')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitForm}>
      {declineSummary ? (
        <Notice tone="warning" message={declineSummary} />
      ) : null}
      <Card>
        <HintText>{t('limits.scope')}</HintText>
        <AmountField
          control={control}
          name="dailyCapPaise"
          label={t('limits.daily')}
          hint={t('limits.dailyHint')}
        />
        <AmountField
          control={control}
          name="perTxnCapPaise"
          label={t('limits.perPayment')}
          hint={isDailyCapLower ? t('limits.dailyIsLower') : undefined}
        />
      </Card>
      <RowCard>
        <SwitchRow
          leading={<IconCircle icon="web" />}
          title={t('limits.online')}
          value={online.value}
          onChange={online.onChange}
        />
        <SwitchRow
          leading={<IconCircle icon="store" />}
          title={t('limits.inStore')}
          value={inStore.value}
          onChange={inStore.onChange}
        />
        <BlockedMerchantsRow
          groups={blockedGroups.value}
          onChange={blockedGroups.onChange}
        />
      </RowCard>
    </FormScreen>
  );
};

export default LimitsFormScreen;
