import type {
  MetalHolding,
  MetalPrice,
  MetalTrade,
  NewMetalPrice,
  NewMetalTrade,
} from '@potli/common';
import {
  requireSuccess,
  type ApiClient,
  type ApiResponse,
} from '../../client/ApiClient';
import type {TestServer} from '../testServer';
import {listItems} from './accounts';

type TestOrder = Omit<NewMetalTrade, 'quoteId'>;

export async function getGoldMilligrams(
  member: ApiClient,
): Promise<number | undefined> {
  const holdings = await listItems<MetalHolding>(member, '/metal/holdings');
  return holdings.find(holding => holding.metal === 'gold')?.milligrams;
}

/** Publishes prices, places orders at them and settles the trades. */
export class MetalTradeClient {
  constructor(private readonly server: TestServer) {}

  /** Publishes gold at ₹7,000 a gram to buy and ₹6,800 to sell, unless `overrides` says otherwise. */
  publishPrice(overrides: Partial<NewMetalPrice> = {}): Promise<MetalPrice> {
    return requireSuccess(
      this.server.operations.post('/operations/metal-prices', {
        metal: 'gold',
        buyPerGramPaise: 7_000_00,
        sellPerGramPaise: 6_800_00,
        isLargeChangeConfirmed: true,
        ...overrides,
      }),
    );
  }

  /** Places `order` at a newly published price. */
  async placeOrder<Body = MetalTrade>(
    member: ApiClient,
    order: TestOrder,
    price?: Partial<NewMetalPrice>,
  ): Promise<ApiResponse<Body>> {
    const {quoteId} = await this.publishPrice(price);
    return member.post('/metal/trades', {quoteId, ...order});
  }

  settleTrade(
    trade: MetalTrade,
    status: 'done' | 'failed',
  ): Promise<ApiResponse<MetalTrade>> {
    return this.server.operations.post(
      `/operations/metal-trades/${trade.id}/settle`,
      {status},
    );
  }

  /** Places `order` and settles it. */
  async completeTrade(
    member: ApiClient,
    order: TestOrder,
    price?: Partial<NewMetalPrice>,
  ): Promise<MetalTrade> {
    const trade = await requireSuccess(this.placeOrder(member, order, price));
    return requireSuccess(this.settleTrade(trade, 'done'));
  }
}
