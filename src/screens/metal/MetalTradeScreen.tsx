import {
  calculateTrade,
  getTradeTotalPaise,
  type MetalOrder,
  type MetalPrice,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {FieldError} from '../../components/TextField';
import {
  SubmitButton,
  WriteButton,
  WriteNotice,
} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useQuery} from '../../hooks/useQuery';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import type {RootStackParamList, ScreenProps} from '../../routes/types';
import {hasErrorCode} from '../../services/api/errors';
import {metalApi, type OrderResult} from '../../services/api/metals';
import {getServerTime} from '../../services/api/serverTime';
import {useUser} from '../../state/session';
import {ShortfallFooter} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';
import {OrderFields} from './OrderFields';
import {OrderSheet} from './OrderSheet';
import {QuoteCard} from './QuoteCard';
import {OrderPreview, OrderReceipt, PayerCard} from './TradeBreakdown';
import {useOrderForm} from './useOrderForm';
import {useQuote, type QuoteState} from './useQuote';

interface FormProps {
  params: RootStackParamList['MetalTrade'];
  quote: MetalPrice;
  quoteState: QuoteState;
  heldMilligrams: number;
}

const TradeForm = ({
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
  const isUserPaying = side === 'buy' && !request;
  const shortfallPaise = useWalletShortfall(
    isUserPaying && user.role === 'parent' && form.order
      ? getTradeTotalPaise(calculateTrade(form.order, quote))
      : 0,
    write,
  );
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
      getTradeTotalPaise(calculateTrade(order, quote)),
      setResult,
    );
  }

  function refreshQuote(): void {
    write.clearError();
    void quoteState.refreshQuote();
  }

  const needsRefresh =
    expiredQuoteId === quote.quoteId ||
    hasErrorCode(write.error, 'quote_expired');

  const footer = needsRefresh ? (
    <>
      <Notice tone="warning" message={t('errors.quoteExpired')} />
      <WriteButton
        write={quoteState}
        icon="refresh"
        label={t('metal.refresh')}
        onPress={refreshQuote}
      />
    </>
  ) : (
    <SubmitButton
      write={write}
      label={t('actions.continue')}
      onPress={form.handleSubmit(order => setUnconfirmedOrder(order))}
    />
  );
  return (
    <Screen
      footer={
        shortfallPaise > 0 ? (
          <ShortfallFooter shortfallPaise={shortfallPaise} />
        ) : (
          footer
        )
      }>
      <QuoteCard quote={quote} side={side} onRefresh={refreshQuote} />
      <WriteNotice write={quoteState} />

      {request ? (
        <FieldError message={form.formState.errors.sizeText?.message} />
      ) : (
        <OrderFields
          form={form}
          side={side}
          quote={quote}
          heldMilligrams={heldMilligrams}
        />
      )}
      {form.order && (
        <Card>
          <OrderPreview order={form.order} quote={quote} />
        </Card>
      )}
      {isUserPaying && <PayerCard />}
      {unconfirmedOrder && (
        <OrderSheet
          order={unconfirmedOrder}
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

const MetalTradeScreen = ({
  route: {params},
}: ScreenProps<'MetalTrade'>): ReactElement => {
  const {t} = useTranslation();
  const quoteState = useQuote(params.metal);
  const holdings = useQuery(metalApi.listHoldings(useSubjectUserId()));
  useScreenTitle(t(`tradeTitles.${params.side}.${params.metal}`));

  const holding = holdings.data?.items.find(
    item => item.metal === params.metal,
  );
  if (!quoteState.quote) {
    return (
      <PlaceholderScreen
        result={{
          data: undefined,
          fetchedAtMs: undefined,
          error: quoteState.error,
          refetch: quoteState.refreshQuote,
        }}
      />
    );
  }
  return holding ? (
    <TradeForm
      params={params}
      quote={quoteState.quote}
      quoteState={quoteState}
      heldMilligrams={holding.milligrams}
    />
  ) : (
    <PlaceholderScreen result={holdings} />
  );
};

export default MetalTradeScreen;
