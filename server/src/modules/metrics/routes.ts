import {getIndiaDate, getWeekStart, SECOND_MS} from '@potli/common';
import {sql, type RawBuilder} from 'kysely';
import {Gauge, Histogram, Registry} from 'prom-client';
import * as z from 'zod';
import type {ServerContext} from '../../core/context';
import {gatewayFailureCounter} from '../../gateways/gatewayRequest';
import type {App} from '../../http/types';
import {jobLagGauge} from '../../jobs/jobLag';

interface Sample {
  labels?: Record<string, string>;
  value: number;
}

interface GaugeDefinition {
  name: string;
  help: string;
  labelNames?: string[];
  buildQuery(now: Date): RawBuilder<Sample>;
}

const DATABASE_GAUGES: GaugeDefinition[] = [
  {
    name: 'potli_pending_topups',
    help: 'Top-ups whose charge has no outcome yet',
    buildQuery: () =>
      sql`select count(1) as value from topups where next_attempt_at is not null`,
  },
  {
    name: 'potli_pending_withdrawal_parts',
    help: 'Withdrawal parts that wait for a card refund or a bank transfer',
    labelNames: ['method'],
    buildQuery: () => sql`
      select json_build_object('method', name) as labels, count(id) as value
      from unnest(array['card', 'bank']) as name
      left join withdrawal_parts on method = name and status = 'pending'
      group by name`,
  },
  {
    name: 'potli_metal_price_age_seconds',
    help: 'Seconds since the latest price was published',
    labelNames: ['metal'],
    buildQuery: now => sql`
      select json_build_object('metal', metal) as labels,
        extract(epoch from ${now}::timestamptz - max(published_at))::float as value
      from metal_prices
      group by metal`,
  },
  {
    name: 'potli_quiz_weeks_left',
    help: 'Consecutive weeks that have a quiz, starting with this one',
    buildQuery: now => sql`
      select count(1) as value
      from (
        select week_start - 7 * (row_number() over (order by week_start) - 1)::integer as first_week_start
        from quizzes
        where week_start >= ${getWeekStart(getIndiaDate(now))}
      ) as weeks
      where first_week_start = ${getWeekStart(getIndiaDate(now))}`,
  },
];

function createDatabaseGauge(
  {database, clock}: ServerContext,
  {buildQuery, ...options}: GaugeDefinition,
): Gauge {
  return new Gauge({
    ...options,
    registers: [],
    async collect() {
      const {rows} = await buildQuery(clock.getTime()).execute(database);
      rows.forEach(({labels = {}, value}) => this.set(labels, value));
    },
  });
}

export function registerMetrics(app: App, context: ServerContext): void {
  const registry = new Registry();
  registry.registerMetric(jobLagGauge);
  registry.registerMetric(gatewayFailureCounter);
  for (const definition of DATABASE_GAUGES) {
    registry.registerMetric(createDatabaseGauge(context, definition));
  }
  const requestDuration = new Histogram({
    name: 'potli_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', async ({method, routeOptions}, reply) => {
    requestDuration.observe(
      {method, route: routeOptions.url ?? 'unknown', status: reply.statusCode},
      reply.elapsedTime / SECOND_MS,
    );
  });

  app.get('/operations/metrics', {
    config: {access: 'operations'},
    schema: {
      summary: "Get this process's metrics in the Prometheus text format",
      response: {200: {content: {'text/plain': {schema: z.string()}}}},
    },
    handler: async (_request, reply) => {
      const text = await registry.metrics();
      return reply.type(registry.contentType).send(text);
    },
  });
}
