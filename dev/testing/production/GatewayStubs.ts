import {FakeCardIssuer} from '../../fakes/FakeCardIssuer';
import {FakePaymentGateway} from '../../fakes/FakePaymentGateway';
import {FakeSmsGateway} from '../../fakes/FakeSmsGateway';
import {
  HttpStub,
  type StubMode,
  type StubRequest,
  type StubResponse,
} from './HttpStub';

export const STUB_CREDENTIALS = {
  SMS_GATEWAY_USERNAME: 'stub-sms-username',
  SMS_GATEWAY_PASSWORD: 'stub-sms-password',
  PAYMENT_GATEWAY_TOKEN: 'stub-payment-gateway-token',
  CARD_ISSUER_TOKEN: 'stub-card-issuer-token',
};

const FORBIDDEN_RESPONSE = {status: 403, body: 'Authorization failed'};
const NOT_FOUND_RESPONSE = {status: 404, body: 'Not found'};

function buildJsonResponse(value: object): StubResponse {
  return {
    status: 200,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(value),
  };
}

/** Serves the three fakes over HTTP, by the contracts in docs/deployment.md. */
export class GatewayStubs {
  readonly smsGateway = new FakeSmsGateway();
  readonly paymentGateway = new FakePaymentGateway();
  readonly cardIssuer = new FakeCardIssuer();

  readonly smsStub = new HttpStub(request => this.handleSmsRequest(request));
  readonly paymentStub = new HttpStub(request =>
    this.handlePaymentRequest(request),
  );
  readonly issuerStub = new HttpStub(request =>
    this.handleIssuerRequest(request),
  );
  private readonly stubs = [this.smsStub, this.paymentStub, this.issuerStub];

  setMode(mode: StubMode): void {
    this.stubs.forEach(stub => stub.setMode(mode));
  }

  async startListening(): Promise<void> {
    await Promise.all(this.stubs.map(stub => stub.startListening()));
  }

  async stopListening(): Promise<void> {
    await Promise.all(this.stubs.map(stub => stub.stopListening()));
  }

  private async handleSmsRequest({url}: StubRequest): Promise<StubResponse> {
    const {
      username,
      password,
      to = '',
      text = '',
    } = Object.fromEntries(url.searchParams);
    if (
      username !== STUB_CREDENTIALS.SMS_GATEWAY_USERNAME ||
      password !== STUB_CREDENTIALS.SMS_GATEWAY_PASSWORD
    ) {
      return FORBIDDEN_RESPONSE;
    }
    await this.smsGateway.sendSms({phone: to, text});
    return {status: 202, body: '0: Accepted for delivery'};
  }

  private async handlePaymentRequest({
    url,
    headers,
    body,
  }: StubRequest): Promise<StubResponse> {
    if (
      headers.authorization !==
      `Bearer ${STUB_CREDENTIALS.PAYMENT_GATEWAY_TOKEN}`
    ) {
      return FORBIDDEN_RESPONSE;
    }
    const reference = url.pathname.split('/')[2] ?? '';
    switch (url.pathname) {
      case '/charges':
        return buildJsonResponse(
          await this.paymentGateway.createCharge(JSON.parse(body)),
        );
      case '/mandates':
        return buildJsonResponse(
          await this.paymentGateway.createMandate(JSON.parse(body)),
        );
      case '/token-deletions':
        return buildJsonResponse(
          await this.paymentGateway.deleteToken(JSON.parse(body).token),
        );
      case '/refunds':
        return buildJsonResponse(
          await this.paymentGateway.createRefund(JSON.parse(body)),
        );
      case `/charges/${reference}/resolve`:
        return buildJsonResponse(
          await this.paymentGateway.resolveCharge(reference),
        );
      default:
        return NOT_FOUND_RESPONSE;
    }
  }

  private async handleIssuerRequest({
    url,
    headers,
    body,
  }: StubRequest): Promise<StubResponse> {
    if (
      headers.authorization !== `Bearer ${STUB_CREDENTIALS.CARD_ISSUER_TOKEN}`
    ) {
      return FORBIDDEN_RESPONSE;
    }
    const cardId = url.pathname.split('/')[2] ?? '';
    switch (url.pathname) {
      case '/cards':
        return buildJsonResponse(
          await this.cardIssuer.issueCard(JSON.parse(body).cardId),
        );
      case `/cards/${cardId}/details`:
        return buildJsonResponse(await this.cardIssuer.getCardDetails(cardId));
      case `/cards/${cardId}/close`:
        await this.cardIssuer.closeCard(cardId);
        return buildJsonResponse({status: 'closed'});
      default:
        return NOT_FOUND_RESPONSE;
    }
  }
}
