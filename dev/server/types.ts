import type {Server} from '../../server/src/createServer';
import {ApiClient} from '../client/ApiClient';
import {FakeCardIssuer} from '../fakes/FakeCardIssuer';
import {FakeClock} from '../fakes/FakeClock';
import {FakePaymentGateway} from '../fakes/FakePaymentGateway';
import {FakeSmsGateway} from '../fakes/FakeSmsGateway';
import {FakeOperator} from './FakeOperator';

export interface DevServer extends Server {
  clock: FakeClock;
  smsGateway: FakeSmsGateway;
  paymentGateway: FakePaymentGateway;
  cardIssuer: FakeCardIssuer;
  operator: FakeOperator;
  /** A client that holds the operations token. */
  operations: ApiClient;
  /** Returns the server's address. Port 0 takes a free one. */
  startListening(port?: number, host?: string): Promise<string>;
  stopServer(): Promise<void>;
}
