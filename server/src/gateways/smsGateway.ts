import {requestGateway} from './gatewayRequest';

export interface SmsGateway {
  sendSms(phone: string, text: string): Promise<void>;
}

interface KannelConfig {
  /** The full address of the `sendsms` endpoint. */
  url: string;
  username: string;
  password: string;
  senderId: string;
  timeoutMs?: number;
}

const SEVEN_BIT_CODING = '0';
const UCS2_CODING = '2';

export function createKannelSmsGateway(config: KannelConfig): SmsGateway {
  return {
    sendSms(phone, text) {
      const url = new URL(config.url);
      const parameters = {
        username: config.username,
        password: config.password,
        from: config.senderId,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: /^[\x20-\x7e]*$/.test(text) ? SEVEN_BIT_CODING : UCS2_CODING,
      };
      for (const [name, value] of Object.entries(parameters)) {
        url.searchParams.set(name, value);
      }
      return requestGateway(
        url,
        {timeoutMs: config.timeoutMs},
        async response => {
          await response.body?.cancel();
          if (response.status !== 202) {
            throw new Error('status is not 202');
          }
        },
      );
    },
  };
}
