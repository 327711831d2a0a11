import {GatewayError} from '../../server/src/gateways/gatewayRequest';
import type {Sms, SmsGateway} from '../../server/src/gateways/smsGateway';

export interface RecordedSms {
  phone: string;
  text: string;
  /** The one-time code, if the message holds one. */
  code: string | null;
}

export class FakeSmsGateway implements SmsGateway {
  /** The newest first. */
  readonly messages: RecordedSms[] = [];
  isAvailable = true;

  async sendSms({phone, text}: Pick<Sms, 'phone' | 'text'>): Promise<void> {
    if (!this.isAvailable) {
      throw new GatewayError('SMS gateway is unavailable');
    }
    this.messages.unshift({
      phone,
      text,
      code: /^(\d{6}) /.exec(text)?.[1] ?? null,
    });
  }
}
