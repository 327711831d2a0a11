import {
  calculateTrade,
  decidePayment,
  getTradeTotalPaise,
  type MetalOrder,
  type MetalPrice,
} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {FieldError} from '../../components/TextField';
import {
  SubmitButton,
  WriteButton,
  WriteNotice,
} from '../../components/WriteButton';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useLiveRefusal} from '../../hooks/useLiveRefusal';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import type {UncachedResult} from '../../hooks/useUncachedQuery';
import type {RootStackParamList} from '../../routes/types';
import {hasErrorCode} from '../../services/api/errors';
import {metalApi, type OrderResult} from '../../services/api/metals';
import {getServerTime} from '../../services/api/serverTime';
import {useOptionalChild, useUser} from '../../state/session';
import {ShortfallFooter} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';
import {OrderFields, RoundingNotice} from './OrderFields';
import {OrderReceipt} from './OrderReceipt';
import {OrderSheet} from './OrderSheet';
import {PayerCard, PurchaseRefusalFooter} from './PayerCard';
import {QuoteCard} from './QuoteCard';
import {OrderPreview} from './TradeBreakdown';
import {useOrderForm} from './useOrderForm';

interface FormProps {
  params: RootStackParamList['MetalTrade'];
  quote: MetalPrice;
  quoteState: UncachedResult<MetalPrice>;
  heldMilligrams: number;
}

export const TradeForm = ({
  params,
  quote,
  quoteState,
  heldMilligrams,
}: FormProps): ReactElement => {
  const {metal, side, childUserId, request} = params;
  const {t} = useTranslation();
  const user = useUser();
  const write = useMoneyWrite('metal_trade', childUserId);
  const form = useOrderForm(
    {metal, side, quote, heldMilligrams},
    request,
    write.clearError,
  );

  const [result, setResult] = useState<OrderResult>();
  const [expiredQuoteId, setExpiredQuoteId] = useState<string>();
  const [unconfirmedOrder, setUnconfirmedOrder] = useState<MetalOrder>();
  const amounts =
    form.order && calculateTrade(form.order, quote, heldMilligrams);
  const costPaise = amounts && side === 'buy' ? getTradeTotalPaise(amounts) : 0;
  const isChildOrder = user.role === 'child' || request !== undefined;
  const payingChild = useOptionalChild(isChildOrder ? childUserId : undefined);
  const declineCode =
    payingChild && costPaise > 0 && !isInProgress(write)
      ? decidePayment(payingChild, {amountPaise: costPaise, channel: null})
          .declineCode
      : null;
  const shortfallPaise = useWalletShortfall(
    isChildOrder ? 0 : costPaise,
    write,
  );
  useLiveRefusal(write, declineCode !== null);
  if (result) {
    return <OrderReceipt result={result} side={side} />;
  }

  async function confirmOrder(order: MetalOrder): Promise<void> {
    setUnconfirmedOrder(undefined);
    const {quoteId} = quote;
    if (quote.validUntil <= getServerTime()) {
      setExpiredQuoteId(quoteId);
      return;
    }

    const size =
      order.sizeUnit === 'paise'
        ? {amountPaise: order.size}
        : {milligrams: order.size};
    await write.sendWrite(
      request
        ? metalApi.approveRequest(request.id, quoteId)
        : metalApi.placeOrder({quoteId, side, childUserId, ...size}),
      getTradeTotalPaise(calculateTrade(order, quote, heldMilligrams)),
      setResult,
    );
  }

  function refreshQuote(): void {
    write.clearError();
    void quoteState.refetchData();
  }

  const needsRefresh =
    expiredQuoteId === quote.quoteId ||
    hasErrorCode(write.error, 'quote_expired');

  function renderFooter(): ReactElement {
    if (shortfallPaise > 0) {
      return <ShortfallFooter shortfallPaise={shortfallPaise} />;
    }
    if (payingChild && declineCode) {
      return (
        <PurchaseRefusalFooter
          child={payingChild}
          declineCode={declineCode}
          totalPaise={costPaise}
        />
      );
    }
    if (needsRefresh) {
      return (
        <>
          <Notice tone="warning" message={t('errors.quoteExpired')} />
          <WriteButton
            write={quoteState}
            icon="refresh"
            label={t('metal.refresh')}
            onPress={refreshQuote}
          />
        </>
      );
    }
    return (
      <SubmitButton
        write={write}
        label={t('actions.continue')}
        onPress={form.handleSubmit(order => setUnconfirmedOrder(order))}
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <QuoteCard quote={quote} side={side} onRefresh={refreshQuote} />
      <WriteNotice write={quoteState} />

      {request ? (
        <>
          <FieldError message={form.formState.errors.sizeText?.message} />
          <RoundingNotice form={form} quote={quote} canChange={false} />
        </>
      ) : (
        <OrderFields
          form={form}
          side={side}
          quote={quote}
          heldMilligrams={heldMilligrams}
          payingChild={payingChild}
        />
      )}
      {amounts && (
        <Card>
          <OrderPreview side={side} amounts={amounts} quote={quote} />
        </Card>
      )}
      {side === 'buy' && <PayerCard child={payingChild} />}
      {unconfirmedOrder && (
        <OrderSheet
          order={unconfirmedOrder}
          amounts={calculateTrade(unconfirmedOrder, quote, heldMilligrams)}
          quote={quote}
          childUserId={childUserId}
          isRequest={request !== undefined}
          onConfirm={() => confirmOrder(unconfirmedOrder)}
          onClose={() => setUnconfirmedOrder(undefined)}
        />
      )}
    </Screen>
  );
};
