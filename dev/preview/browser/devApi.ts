import {errorResponseSchema, type User} from '@potli/common';

export interface DevSnapshot {
  now: Date;
  messages: {phone: string; text: string; code: string | null}[];
  users: Pick<User, 'id' | 'name' | 'role'>[];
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

export async function fetchDevSnapshot(): Promise<DevSnapshot> {
  const {now} = await callDevRoute<{now: string}>('GET', 'clock');
  const messages = await callDevRoute<{items: DevSnapshot['messages']}>(
    'GET',
    'sms-messages',
  );
  const users = await callDevRoute<{items: DevSnapshot['users']}>(
    'GET',
    'users',
  );
  return {now: new Date(now), messages: messages.items, users: users.items};
}
