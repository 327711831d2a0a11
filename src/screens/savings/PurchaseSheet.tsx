import {getPurchaseDeclineCode} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {
  amountFormSchema,
  getAmountText,
  getTypedPaise,
} from '../../forms/amountText';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAskAction} from '../../presentation/descriptions';
import {joinLines} from '../../presentation/formatters';
import {overrideApi} from '../../services/api/limitOverrides';
import {savingsApi} from '../../services/api/savings';
import type {JarView} from './JarLoader';

/** Confirms the real price of a full jar's goal, then moves the money or asks the parents. */
export const PurchaseSheet = ({
  jar,
  overview,
  onClose,
}: JarView & {onClose(): void}): ReactElement => {
  const {t} = useTranslation();
  const purchase = useMoneyWrite('jar_move', jar.id);
  const request = useWrite({isMoneyAction: true});
  const {control, handleSubmit, watch} = useZodForm(amountFormSchema, {
    amountPaise: getAmountText(jar.targetPaise),
  });
  const pricePaise = getTypedPaise(watch('amountPaise'));
  const needsApproval =
    jar.matchPaise > 0 ||
    getPurchaseDeclineCode(overview, jar.balancePaise, pricePaise) !== null;
  const shortfallPaise =
    pricePaise -
    overview.account.balancePaise -
    jar.balancePaise -
    jar.matchPaise;
  const submitForm = handleSubmit(({amountPaise}) =>
    needsApproval
      ? request.sendWrite(
          overrideApi.requestOverride({amountPaise, savingsJarId: jar.id}),
          onClose,
        )
      : purchase.sendWrite(
          savingsApi.purchaseGoal(jar.id, amountPaise),
          jar.balancePaise,
          onClose,
        ),
  );

  return (
    <Sheet
      title={t('goals.buyTitle', jar)}
      onClose={onClose}
      footer={
        <SubmitButton
          write={needsApproval ? request : purchase}
          label={
            needsApproval
              ? describeAskAction(overview)
              : t('goals.moveMoney', jar)
          }
          onPress={submitForm}
        />
      }>
      <AmountField
        control={control}
        name="amountPaise"
        label={t('goals.price')}
        hint={t('goals.priceHint')}
        isLarge
      />
      <Notice
        message={joinLines(
          t(needsApproval ? 'goals.afterApproval' : 'goals.atOnce', jar),
          jar.matchPaise > 0 &&
            t('goals.matchPaid', {
              matchPaise: Math.min(
                jar.matchPaise,
                pricePaise || jar.matchPaise,
              ),
            }),
          shortfallPaise > 0 && t('override.alsoAsksFor', {shortfallPaise}),
        )}
      />
    </Sheet>
  );
};
