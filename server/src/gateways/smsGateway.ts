import {
  localeSchema,
  MINUTE_MS,
  SHARED_CATALOGUES,
  translateMessage,
  type Locale,
} from '@potli/common';
import {requestGateway} from './gatewayRequest';

/** A key of the catalogue's `sms` section. */
export type SmsTemplate = keyof typeof SHARED_CATALOGUES.en.sms;

export interface Sms {
  phone: string;
  text: string;
  /** One of `SMS_TEMPLATE_NAMES`. */
  templateName: string;
  /** The gateway drops the message if it cannot deliver it in this time. */
  validityMs: number;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}

interface KannelConfig {
  /** The full address of the `sendsms` endpoint. */
  url: string;
  username: string;
  password: string;
  senderId: string;
  /** The ids under which the sender and each template name are registered with Indian operators. */
  dltEntityId?: string;
  dltTemplateIds?: Record<string, string>;
  timeoutMs?: number;
}

const SEVEN_BIT_CODING = '0';
const UCS2_CODING = '2';
// The GSM alphabet holds all of printable ASCII but the backtick.
const GSM_TEXT_PATTERN = /^[\x20-\x5f\x61-\x7e]*$/;

export const SMS_TEMPLATE_NAMES = localeSchema.options.flatMap(locale =>
  Object.keys(SHARED_CATALOGUES[locale].sms).map(
    template => `${locale}.${template}`,
  ),
);

export function composeSms(
  locale: Locale,
  template: SmsTemplate,
  values: object,
): Pick<Sms, 'text' | 'templateName'> {
  return {
    // A no-break space is not in the GSM alphabet.
    text: translateMessage(locale, `sms.${template}`, values).replaceAll(
      '\u00a0',
      ' ',
    ),
    templateName: `${locale}.${template}`,
  };
}

export function createKannelSmsGateway(config: KannelConfig): SmsGateway {
  return {
    sendSms({phone, text, templateName, validityMs}) {
      const url = new URL(config.url);
      const parameters = {
        username: config.username,
        password: config.password,
        from: config.senderId,
        to: phone,
        text,
        charset: 'UTF-8',
        coding: GSM_TEXT_PATTERN.test(text) ? SEVEN_BIT_CODING : UCS2_CODING,
        validity: String(validityMs / MINUTE_MS),
      };
      for (const [name, value] of Object.entries(parameters)) {
        url.searchParams.set(name, value);
      }
      if (config.dltTemplateIds) {
        // deploy/kannel.conf maps these two names to SMPP tags.
        url.searchParams.set(
          'meta-data',
          `?smpp?entity_id=${config.dltEntityId}&template_id=${config.dltTemplateIds[templateName]}`,
        );
      }
      return requestGateway(
        url,
        {name: 'sms', timeoutMs: config.timeoutMs},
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
