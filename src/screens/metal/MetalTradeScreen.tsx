import {
  calculateTrade,
  formatRupees,
  getTradeTotalPaise,
  type MetalPrice,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {FieldError} from '../../components/TextField';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useQuery} from '../../hooks/useQuery';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import type {RootStackParamList, ScreenProps} from '../../navigation/types';
import {hasErrorCode} from '../../services/api/errors';
import {metalRequests, type OrderResult} from '../../services/api/metals';
import {getServerTime} from '../../services/api/serverTime';
import {useAccount, useChild, useUser} from '../../state/session';
import {describeMetalOrder} from '../../utils/descriptions';
import {getFirstName} from '../../utils/formatters';
import {OrderFields} from './OrderFields';
import {QuoteCard} from './QuoteCard';
import {OrderPreview, OrderReceipt} from './TradeBreakdown';
import {TradeFooter} from './TradeFooter';
import {useOrderForm} from './useOrderForm';
import {useQuote, type QuoteState} from './useQuote';

type TradeParams = RootStackParamList['MetalTrade'];

/** Says whose money a parent's trade for a child uses. */
const ChildTradeNotice = ({
  childUserId,
  side,
  request,
}: TradeParams & {childUserId: string}): ReactElement => {
  const {t} = useTranslation();
  const name = getFirstName(useChild(childUserId).user.name);
  return (
    <Notice
      message={
        request
          ? t('metal.requestNotice', {name, order: describeMetalOrder(request)})
          : t(`tradeSides.${side}.childNotice`, {name})
      }
    />
  );
};

interface FormProps {
  params: TradeParams;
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
  const {balancePaise} = useAccount();
  const [result, setResult] = useState<OrderResult>();
  const [expiredQuoteId, setExpiredQuoteId] = useState<string>();
  if (result) {
    return <OrderReceipt result={result} />;
  }

  const submitForm = form.handleSubmit(async order => {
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
        ? metalRequests.approveRequest(request.id, quoteId)
        : metalRequests.placeOrder({quoteId, side, childUserId, ...size}),
      getTradeTotalPaise(calculateTrade(order, quote)),
      setResult,
    );
  });
  function refreshQuote(): void {
    write.clearError();
    void quoteState.refreshQuote();
  }

  const needsRefresh =
    expiredQuoteId === quote.quoteId ||
    hasErrorCode(write.error, 'quote_expired');
  const isUserPaying = side === 'buy' && !request;
  const walletChargePaise =
    isUserPaying && user.role === 'parent' && form.order
      ? getTradeTotalPaise(calculateTrade(form.order, quote))
      : 0;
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
    <TradeFooter
      write={write}
      side={side}
      walletChargePaise={walletChargePaise}
      onSubmit={submitForm}
    />
  );
  return (
    <Screen footer={footer}>
      <QuoteCard quote={quote} side={side} onRefresh={refreshQuote} />
      <WriteNotice write={quoteState} />
      {user.role === 'parent' && childUserId ? (
        <ChildTradeNotice {...params} childUserId={childUserId} />
      ) : null}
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
      {form.order && <OrderPreview order={form.order} quote={quote} />}
      {isUserPaying && (
        <Card>
          <DetailRow
            label={t('child.ownBalance')}
            value={formatRupees(balancePaise)}
            isBold
          />
        </Card>
      )}
    </Screen>
  );
};

const MetalTradeScreen = ({
  route: {params},
}: ScreenProps<'MetalTrade'>): ReactElement => {
  const {t} = useTranslation();
  const quoteState = useQuote(params.metal);
  const holdings = useQuery(metalRequests.listHoldings(useSubjectUserId()));
  useScreenTitle(
    t(`tradeSides.${params.side}.action`, {metal: t(`metals.${params.metal}`)}),
  );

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
