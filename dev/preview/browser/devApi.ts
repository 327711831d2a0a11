import {errorResponseSchema, type Page, type User} from '@potli/common';

export interface DevSnapshot {
  now: Date;
  messages: {phone: string; text: string; code: string | null}[];
  users: Pick<User, 'id' | 'name' | 'role'>[];
  cardPayments: {
    authorizationId: string;
    merchantName: string;
    amountPaise: number;
    status: string;
  }[];
  /** Whether each gateway is available, by its name. */
  gateways: Record<string, boolean>;
}

export async function callDevRoute<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(`/dev/${path}`, {
    method,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(errorResponseSchema.parse(await response.json()).message);
  }
  return response.json();
}

async function fetchItems<Item>(path: string): Promise<Item[]> {
  return (await callDevRoute<Page<Item>>('GET', path)).items;
}

export async function fetchDevSnapshot(): Promise<DevSnapshot> {
  const {now} = await callDevRoute<{now: string}>('GET', 'clock');
  return {
    now: new Date(now),
    messages: await fetchItems('sms-messages'),
    users: await fetchItems('users'),
    cardPayments: await fetchItems('card-payments'),
    gateways: await callDevRoute('GET', 'gateways'),
  };
}
