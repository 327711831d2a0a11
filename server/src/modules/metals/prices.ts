import {
  addMilliseconds,
  chartRangeSchema,
  DAY_MS,
  HOUR_MS,
  QUOTE_LIFETIME_MS,
  type ChartRange,
  type Metal,
  type MetalPrice,
  type NewMetalPrice,
  type PriceSeriesQuery,
} from '@potli/common';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {QueryContext, ServerContext} from '../../core/context';
import {lockKey} from '../../database/advisoryLocks';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {ApiError, RefusalError, requireFound} from '../../http/ApiError';

const SERIES_INTERVALS_MS: Record<ChartRange, number> = {
  7: 2 * HOUR_MS,
  30: 6 * HOUR_MS,
  365: DAY_MS,
};

const MAX_CHANGE_PERCENT = 10;

/** Returns the start of the chart interval that holds `instant`. Intervals are aligned to midnight in India. */
function buildIntervalStart(
  interval: RawBuilder<unknown>,
  instant: RawBuilder<unknown>,
): RawBuilder<Date> {
  return sql`date_bin(${interval}, ${instant}, '2000-01-01T00:00+05:30')`;
}

function buildInterval(days: ChartRange): RawBuilder<unknown> {
  return sql`${`${SERIES_INTERVALS_MS[days]} milliseconds`}::interval`;
}

const PRICE_COLUMNS = sql`metal, buy_per_gram_paise, sell_per_gram_paise, quote_id, published_at, valid_until`;

/** Lists the latest price of each of `metals` that has one. */
async function listLatestPrices(
  database: Database,
  metals: Metal[],
): Promise<MetalPrice[]> {
  const {rows} = await sql<MetalPrice>`
    select ${PRICE_COLUMNS} from unnest(${metals}::text[]) as name
    cross join lateral (
      select ${PRICE_COLUMNS} from metal_prices where metal = name
      order by published_at desc, sequence desc limit 1
    ) as price
  `.execute(database);
  return rows;
}

function isLargeChange(
  previousPrice: MetalPrice,
  price: NewMetalPrice,
): boolean {
  return (['buyPerGramPaise', 'sellPerGramPaise'] as const).some(
    side =>
      Math.abs(price[side] - previousPrice[side]) * 100 >
      previousPrice[side] * MAX_CHANGE_PERCENT,
  );
}

/** A confirmed large change voids the metal's earlier quotes, since one of them may be the mistake. */
export function publishPrice(
  context: ServerContext,
  {isLargeChangeConfirmed, ...price}: NewMetalPrice,
): Promise<MetalPrice> {
  return context.database.transaction().execute(async database => {
    await lockKey(database, price.metal);
    const publishedAt = context.clock.getTime();
    const [previousPrice] = await listLatestPrices(database, [price.metal]);
    if (previousPrice && isLargeChange(previousPrice, price)) {
      if (!isLargeChangeConfirmed) {
        throw new RefusalError(
          'price_change_too_large',
          {
            reason: 'price_change_too_large',
            percent: MAX_CHANGE_PERCENT,
            buyPerGramPaise: previousPrice.buyPerGramPaise,
            sellPerGramPaise: previousPrice.sellPerGramPaise,
          },
          {field: 'isLargeChangeConfirmed'},
        );
      }
      await database
        .updateTable('metalPrices')
        .set({validUntil: publishedAt})
        .where('metal', '=', price.metal)
        .where('validUntil', '>', publishedAt)
        .execute();
    }
    return database
      .insertInto('metalPrices')
      .values({
        ...price,
        publishedAt,
        validUntil: addMilliseconds(publishedAt, QUOTE_LIFETIME_MS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Lists those latest prices of `metals` that have not expired. */
export async function listFreshPrices(
  {database, now}: QueryContext,
  metals: Metal[],
): Promise<MetalPrice[]> {
  const prices = await listLatestPrices(database, metals);
  return prices.filter(price => price.validUntil > now);
}

export async function getCurrentQuote(
  queryContext: QueryContext,
  metal: Metal,
): Promise<MetalPrice> {
  const [price] = await listFreshPrices(queryContext, [metal]);
  if (!price) {
    throw new ApiError(
      'price_unavailable',
      `no ${metal} price was published in the last 5 minutes`,
    );
  }
  return price;
}

export async function getValidQuote(
  {database, now}: QueryContext,
  quoteId: string,
): Promise<Selectable<Tables['metalPrices']>> {
  const quote = requireFound(
    await database
      .selectFrom('metalPrices')
      .selectAll()
      .where('quoteId', '=', quoteId)
      .executeTakeFirst(),
    'quote',
  );
  if (quote.validUntil <= now) {
    throw new ApiError(
      'quote_expired',
      `quote expired at ${quote.validUntil.toISOString()}`,
    );
  }
  return quote;
}

/** Lists the last price of each interval, the newest first. Each point is one index lookup. */
export async function listPriceSeries(
  {database, now}: QueryContext,
  {metal, days}: PriceSeriesQuery,
): Promise<MetalPrice[]> {
  const pointCount = (Number(days) * DAY_MS) / SERIES_INTERVALS_MS[days];
  const interval = buildInterval(days);
  const {rows} = await sql<MetalPrice>`
    select ${PRICE_COLUMNS}
    from generate_series(0, ${pointCount - 1}::integer) as point_index
    cross join lateral (
      select ${buildIntervalStart(interval, sql`${now}::timestamptz`)} - point_index * ${interval} as starts_at
    ) as point
    cross join lateral (
      select ${PRICE_COLUMNS}
      from metal_prices
      where metal = ${metal} and published_at >= starts_at and published_at < starts_at + ${interval}
      order by published_at desc, sequence desc
      limit 1
    ) as price
    order by point_index
  `.execute(database);
  return rows;
}

/** Deletes the prices over a day old that no chart shows. Each metal's latest price stays. */
export async function thinMetalPrices({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  const chartPoints = chartRangeSchema.options.map(
    days => sql`
      select (array_agg(quote_id order by published_at desc, sequence desc))[1]
      from metal_prices
      where published_at > ${addMilliseconds(now, -Number(days) * DAY_MS)}
      group by metal, ${buildIntervalStart(buildInterval(days), sql`published_at`)}`,
  );
  await sql`
    delete from metal_prices
    where quote_id = any(array(
      select quote_id from metal_prices
      join (select metal, max(published_at) as latest_at from metal_prices group by metal) as latest using (metal)
      where published_at < least(latest_at, ${addMilliseconds(now, -DAY_MS)})
      except ${sql.join(chartPoints, sql` except `)}
      limit 50000
    ))
  `.execute(database);
}
