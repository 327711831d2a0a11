import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getIndiaDate,
  getWeekStart,
  type BankPayout,
  type Metal,
  type MetalTrade,
  type NewMetalPrice,
  type Page,
  type Prices,
} from '@potli/common';
import starterQuizzes from '../../data/starterQuizzes.json';
import type {Clock} from '../../server/src/gateways/clock';
import {requireSuccess, type ApiClient} from '../client/ApiClient';

export const INITIAL_PRICES: Record<Metal, Prices> = {
  gold: {buyPerGramPaise: 7_000_00, sellPerGramPaise: 6_790_00},
  silver: {buyPerGramPaise: 90_00, sellPerGramPaise: 87_30},
};

const QUIZ_CYCLE_START = '2024-01-01';

/** Does the operations team's work through the /operations routes. */
export class FakeOperator {
  prices = {...INITIAL_PRICES};
  private publishedWeekStart: string | null = null;

  constructor(
    private readonly operations: ApiClient,
    private readonly clock: Clock,
  ) {}

  async publishPrice(price: NewMetalPrice): Promise<void> {
    await requireSuccess(
      this.operations.post('/operations/metal-prices', {
        ...price,
        isLargeChangeConfirmed: true,
      }),
    );
  }

  async publishPrices(): Promise<void> {
    await this.publishPrice({metal: 'gold', ...this.prices.gold});
    await this.publishPrice({metal: 'silver', ...this.prices.silver});
  }

  /** Publishes this week's quiz, cycling through the starter set. */
  async publishQuiz(): Promise<void> {
    const weekStart = getWeekStart(getIndiaDate(this.clock.getTime()));
    if (weekStart === this.publishedWeekStart) {
      return;
    }
    const weekIndex =
      countDaysBetween(QUIZ_CYCLE_START, weekStart) / DAYS_PER_WEEK;
    const {status} = await this.operations.post('/operations/quizzes', {
      ...starterQuizzes.at(weekIndex % starterQuizzes.length),
      weekStart,
    });
    // A 409 means that the week has another quiz with attempts, which stays.
    if (status !== 200 && status !== 409) {
      throw new Error(`expected status 200 or 409, received ${status}`);
    }
    this.publishedWeekStart = weekStart;
  }

  async payBankPayouts(): Promise<void> {
    const {items} = await requireSuccess(
      this.operations.get<Page<BankPayout>>('/operations/bank-payouts'),
    );
    for (const payout of items) {
      await requireSuccess(
        this.operations.post(`/operations/bank-payouts/${payout.id}/settle`, {
          status: 'done',
        }),
      );
    }
  }

  async settleTrades(): Promise<void> {
    const {items} = await requireSuccess(
      this.operations.get<Page<MetalTrade>>(
        '/operations/metal-trades?status=pending',
      ),
    );
    for (const trade of items) {
      await requireSuccess(
        this.operations.post(`/operations/metal-trades/${trade.id}/settle`, {
          status: 'done',
        }),
      );
    }
  }
}
