import {EventEmitter} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';
import pg from 'pg';
import type {Database} from '../../database/createDatabase';

const CHANNEL = 'potli_events';
const RECONNECT_DELAY_MS = 500;

/** Emitted locally when signals may be missed from now on. */
export const DISCONNECTED_TOPIC = 'disconnected';

/**
 * Signals between server processes, over PostgreSQL NOTIFY. A topic is the id
 * of a family whose parents' data changed, of a member whose own data changed,
 * or of a session that was revoked.
 */
export class EventBus {
  isConnected = false;

  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly unsentTopics = new Set<string>();
  private isSending = false;
  private isClosed = false;
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly databaseUrl: string,
    private readonly probeTimeoutMs: number,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Opens the LISTEN connection, and opens it again whenever it ends. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: this.probeTimeoutMs,
      query_timeout: this.probeTimeoutMs,
    });
    this.client = client;
    client.on('notification', ({payload = ''}) => this.emitter.emit(payload));
    client.on('error', error =>
      this.logger.warn({err: error}, 'LISTEN connection failed'),
    );
    client.on('end', () => this.handleDisconnect());
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.isConnected = true;
      this.heartbeatTimer = setInterval(
        () => void this.sendHeartbeat(client),
        this.probeTimeoutMs,
      );
    } catch (error) {
      this.logger.warn({err: error}, 'LISTEN connection could not be opened');
      await client.end();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  /** Returns the function that ends the subscription. */
  subscribe(topic: string, listener: () => void): () => void {
    this.emitter.on(topic, listener);
    return () => this.emitter.off(topic, listener);
  }

  /** Call after the commit: NOTIFY inside a transaction serializes all commits. */
  publish(topics: string[]): void {
    topics.forEach(topic => this.unsentTopics.add(topic));
    if (!this.isSending) {
      void this.sendTopics();
    }
  }

  /** Topics that are published while a statement runs share the next one. */
  private async sendTopics(): Promise<void> {
    this.isSending = true;
    while (this.unsentTopics.size > 0) {
      const topics = [...this.unsentTopics];
      this.unsentTopics.clear();
      try {
        await sql`select count(pg_notify(${CHANNEL}, topic)) from unnest(${topics}::text[]) as topic`.execute(
          this.database,
        );
      } catch (error) {
        this.logger.warn({err: error}, 'NOTIFY failed');
      }
    }
    this.isSending = false;
  }

  /** A silent connection reports no error, so only an unanswered statement reveals it. */
  private async sendHeartbeat(client: pg.Client): Promise<void> {
    try {
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      this.logger.warn({err: error}, 'LISTEN connection does not answer');
      await client.end();
    }
  }

  private handleDisconnect(): void {
    clearInterval(this.heartbeatTimer);
    this.isConnected = false;
    this.emitter.emit(DISCONNECTED_TOPIC);
    if (!this.isClosed) {
      this.reconnectTimer = setTimeout(
        () => void this.connect(),
        RECONNECT_DELAY_MS,
      );
    }
  }
}
