import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  QUOTE_LIFETIME_MS,
  type ChartRange,
  type Metal,
  type MetalPrice,
  type NewMetalPrice,
  type PriceSeriesQuery,
} from '@potli/common';
import {sql, type Selectable} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {QueryContext} from '../../core/family/locking';
import type {Tables} from '../../database/tables';
import {ApiError, requireFound} from '../../http/ApiError';

const SERIES_INTERVALS_MS: Record<ChartRange, number> = {
  7: 2 * HOUR_MS,
  30: 6 * HOUR_MS,
  365: DAY_MS,
};

export function publishPrice(
  {database, clock}: ServerContext,
  price: NewMetalPrice,
): Promise<MetalPrice> {
  const publishedAt = clock.getTime();
  return database
    .insertInto('metalPrices')
    .values({
      ...price,
      publishedAt,
      validUntil: addMilliseconds(publishedAt, QUOTE_LIFETIME_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the latest price, or null if it has expired. */
export async function findFreshPrice(
  {database, now}: QueryContext,
  metal: Metal,
): Promise<MetalPrice | null> {
  const price = await database
    .selectFrom('metalPrices')
    .selectAll()
    .where('metal', '=', metal)
    .orderBy('publishedAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return price && price.validUntil > now ? price : null;
}

export async function getCurrentQuote(
  queryContext: QueryContext,
  metal: Metal,
): Promise<MetalPrice> {
  const price = await findFreshPrice(queryContext, metal);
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
  const intervalMs = SERIES_INTERVALS_MS[days];
  const pointCount = (Number(days) * DAY_MS) / intervalMs;
  const interval = sql`${`${intervalMs} milliseconds`}::interval`;
  const {rows} = await sql<MetalPrice>`
    select price.*
    from generate_series(0, ${pointCount - 1}::integer) as point_index
    cross join lateral (
      select metal, buy_per_gram_paise, sell_per_gram_paise, quote_id, published_at, valid_until
      from metal_prices
      where metal = ${metal}
        and published_at <= ${now}::timestamptz - point_index * ${interval}
        and published_at > ${now}::timestamptz - (point_index + 1) * ${interval}
      order by published_at desc, sequence desc
      limit 1
    ) as price
    order by point_index
  `.execute(database);
  return rows;
}
