import type {Locator, Page} from '@playwright/test';
import {Phone} from './Phone';

type PhoneName = 'parent' | 'child' | 'third';

export function getPhone(page: Page, name: PhoneName): Phone {
  return new Phone(page, page.getByTitle(`${name} app`).contentFrame());
}

export function getPhoneControls(page: Page, name: PhoneName): Locator {
  return page.getByRole('region', {name: `${name} phone`});
}
