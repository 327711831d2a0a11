import {formatRupees, type CardDetails} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {DetailRow, ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {CreatePinForm, VerifyPinForm} from '../../components/PinForms';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {formatCardNumber} from '../../forms/inputMasks';
import {describeBlockedGroups} from '../../presentation/cardText';
import type {ScreenProps} from '../../routes/types';
import {useAppPin} from '../../state/appLock';
import {useOwnOverview} from '../../state/session';
import {useCardReveal, type CardReveal} from './useCardReveal';

const CardField = ({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement => (
  <View accessible>
    <AppText variant="caption" color="inverse">
      {label}
    </AppText>
    <AppText color="inverse" isBold>
      {value}
    </AppText>
  </View>
);

const CardFace = ({
  details,
}: {
  details: CardDetails | undefined;
}): ReactElement => {
  const {t} = useTranslation();
  const {user, cardLastFour} = useOwnOverview();
  return (
    <View className="gap-4 overflow-hidden rounded-2xl bg-primary-dark p-5">
      <View className="absolute -bottom-24 -right-16 h-56 w-56 rounded-full bg-primary" />
      <View className="flex-row items-center gap-3">
        <AppText color="inverse" isBold className="flex-1">
          {user.name}
        </AppText>
        <Logo size={48} />
      </View>
      <AppText
        variant="heading"
        color="inverse"
        selectable={details !== undefined}
        className="py-2 tracking-widest">
        {details
          ? formatCardNumber(details.number)
          : `•••• •••• •••• ${cardLastFour ?? '••••'}`}
      </AppText>
      <View className="flex-row gap-8">
        <CardField
          label={t('paymentCard.expiry')}
          value={
            details
              ? `${String(details.expiryMonth).padStart(2, '0')}/${String(details.expiryYear).slice(-2)}`
              : '••/••'
          }
        />
        <CardField label={t('paymentCard.cvv')} value={details?.cvv ?? '•••'} />
      </View>
    </View>
  );
};

const AppPinSheet = ({reveal}: {reveal: CardReveal}): ReactElement => {
  const {t} = useTranslation();
  const {hasPin} = useAppPin();
  return (
    <Sheet title={t('card.reveal')} onClose={reveal.hideDetails}>
      {!hasPin && (
        <HintText className="text-center">{t('card.needsPin')}</HintText>
      )}
      {hasPin ? (
        <VerifyPinForm onVerified={reveal.confirmAppPin} />
      ) : (
        <CreatePinForm onCreated={reveal.confirmAppPin} />
      )}
    </Sheet>
  );
};

const CardScreen = ({navigation}: ScreenProps<'Card'>): ReactElement => {
  const {t} = useTranslation();
  const {account, limits, cardLastFour, spendableTodayPaise, isCardSuspended} =
    useOwnOverview();
  const reveal = useCardReveal();
  const isFrozen = account.status === 'frozen';
  const describeSwitch = (isEnabled: boolean): string =>
    isEnabled ? t('actions.on') : t('actions.off');
  const footer = reveal.details ? (
    <Button
      variant="secondary"
      icon="eye-off"
      label={t('card.hide')}
      onPress={reveal.hideDetails}
    />
  ) : (
    <SubmitButton
      write={reveal}
      icon="eye"
      label={t('card.reveal')}
      isDisabled={isFrozen || cardLastFour === null}
      onPress={reveal.requestReveal}
    />
  );
  return (
    <Screen footer={footer}>
      <CardFace details={reveal.details} />
      {isFrozen && (
        <Notice
          tone="warning"
          icon="snowflake"
          message={t('card.frozenNotice')}
        />
      )}
      {isCardSuspended && (
        <Notice
          tone="warning"
          message={t('declineAdvice.card_suspended_child')}
        />
      )}
      {cardLastFour === null && <Notice message={t('card.preparingNotice')} />}
      {reveal.details && (
        <Notice icon="shield-lock" message={t('card.safety')} />
      )}
      <Card>
        <DetailRow
          label={t('card.spendable')}
          value={formatRupees(spendableTodayPaise)}
          isBold
        />
        <DetailRow
          label={t('limits.daily')}
          value={formatRupees(limits.dailyCapPaise)}
        />
        <DetailRow
          label={t('limits.perPayment')}
          value={formatRupees(limits.perTxnCapPaise)}
        />
        <DetailRow
          label={t('limits.online')}
          value={describeSwitch(limits.onlineEnabled)}
        />
        <DetailRow
          label={t('limits.inStore')}
          value={describeSwitch(limits.inStoreEnabled)}
        />
        {limits.blockedMerchantGroups.length > 0 && (
          <DetailRow
            label={t('limits.blockedShops')}
            value={describeBlockedGroups(limits.blockedMerchantGroups)}
          />
        )}
      </Card>
      {!isFrozen && !isCardSuspended && (
        <RowCard>
          <ListRow
            leading={<IconCircle icon="hand-wave" />}
            title={t('override.beforeBuying')}
            subtitle={t('override.beforeBuyingDetail')}
            onPress={() => navigation.navigate('OverrideForm')}
          />
        </RowCard>
      )}
      {reveal.needsAppPin && <AppPinSheet reveal={reveal} />}
    </Screen>
  );
};

export default CardScreen;
