import pg from 'pg';
import { ApiError } from '../../common/ApiError.js';
import type { Logger } from '../../common/logger.js';
import { ACCESS_CHANNEL, UPDATE_CHANNEL, type LiveUpdate } from './liveUpdate.js';
import { SubscriberRegistry, type Subscriber } from './SubscriberRegistry.js';

const MAX_STREAM_COUNT = 10_000;
const MAX_STREAM_COUNT_PER_USER = 5;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Relays PostgreSQL notifications to this instance's streams. Whenever a stream might miss an update or hold stale
 * permissions, the hub ends it: the app then reconnects, authenticates again and refetches.
 */
export class LiveUpdateHub {
  private readonly registry = new SubscriberRegistry();
  private listener: { client: pg.Client; ready: Promise<unknown> } | null = null;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async subscribe(subscriber: Subscriber): Promise<void> {
    if (this.isClosed || this.registry.size >= MAX_STREAM_COUNT) throw new ApiError('service_unavailable');

    // A phone that lost its network leaves a dead stream behind, so the oldest one gives way.
    const userSubscribers = this.registry.find({ type: 'user', userId: subscriber.caller.userId });
    if (userSubscribers.length >= MAX_STREAM_COUNT_PER_USER) this.endStreams(userSubscribers.slice(0, 1));

    this.registry.add(subscriber);
    await this.startListening();
  }

  unsubscribe(subscriber: Subscriber): void {
    this.registry.remove(subscriber);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    if (this.listener) await this.stopListening(this.listener.client);
  }

  private async startListening(): Promise<void> {
    if (!this.listener) {
      const client = new pg.Client({
        connectionString: this.databaseUrl,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      });
      const handleError = (error: unknown): void => {
        this.logger.warn({ error }, 'Live update connection lost');
        void this.stopListening(client);
      };
      client.on('notification', (notification) => this.dispatch(notification));
      client.on('error', handleError);
      const ready = client.connect().then(() => client.query(`LISTEN ${UPDATE_CHANNEL}; LISTEN ${ACCESS_CHANNEL}`));
      this.listener = { client, ready: ready.catch(handleError) };
    }
    await this.listener.ready;
  }

  private async stopListening(client: pg.Client): Promise<void> {
    if (this.listener?.client !== client) return;
    this.listener = null;
    this.endStreams(this.registry.find({ type: 'everyone' }));
    await client.end();
  }

  private dispatch({ channel, payload = '' }: pg.Notification): void {
    if (channel === ACCESS_CHANNEL) {
      this.endStreams(this.registry.find({ type: 'user', userId: payload }));
      return;
    }
    const { audience, topics } = JSON.parse(payload) as LiveUpdate;
    for (const subscriber of this.registry.find(audience)) subscriber.send(topics);
  }

  private endStreams(subscribers: Subscriber[]): void {
    for (const subscriber of subscribers) {
      this.registry.remove(subscriber);
      subscriber.end();
    }
  }
}
