import type {FrameLocator, Locator, Page} from '@playwright/test';

/** A string matches the whole text. */
type TextMatcher = string | RegExp;

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEPS = {
  left: {x: -16, y: 0},
  right: {x: 16, y: 0},
  down: {x: 0, y: 16},
};

/** Finds and operates what is on one phone's current screen. */
export class Phone {
  /** `root` is the phone's frame, if `page` is the control page. */
  constructor(
    readonly page: Page,
    readonly root: Page | FrameLocator = page,
  ) {}

  getButton(name: TextMatcher): Locator {
    return this.root.getByRole('button', {name, exact: true});
  }

  getField(name: string): Locator {
    return this.root.getByRole('textbox', {name, exact: true});
  }

  getRadio(name: TextMatcher): Locator {
    return this.root.getByRole('radio', {name, exact: true});
  }

  getSwitch(name: string): Locator {
    return this.root.getByRole('switch', {name, exact: true});
  }

  getTab(name: string): Locator {
    return this.root.getByRole('tab', {name});
  }

  getText(text: TextMatcher): Locator {
    // An inactive tab stays rendered beneath the active one, marked `aria-hidden`.
    return this.root
      .getByText(text, {exact: true})
      .and(this.root.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Returns the text that follows `label`: an amount, or a row's subtitle. */
  getValue(label: TextMatcher): Locator {
    return this.getText(label).locator('xpath=following-sibling::*[1]');
  }

  tapButton(name: TextMatcher): Promise<void> {
    return this.getButton(name).tap();
  }

  tapText(text: TextMatcher): Promise<void> {
    return this.getText(text).tap();
  }

  openTab(name: string): Promise<void> {
    return this.getTab(name).tap();
  }

  openInbox(): Promise<void> {
    return this.tapButton(/^Inbox/);
  }

  goBack(): Promise<void> {
    return this.root.getByRole('link', {name: /back$/}).tap();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Drags a finger from the centre of `text`. */
  async swipeText(
    text: string,
    direction: keyof typeof SWIPE_STEPS,
  ): Promise<void> {
    const target = this.getText(text).first();
    // A trial tap waits until the target is stable and uncovered.
    await target.tap({trial: true});
    const box = await target.boundingBox();
    if (!box) {
      throw new Error(`text "${text}" has no bounding box`);
    }
    const point = {x: box.x + box.width / 2, y: box.y + box.height / 2};
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    });
    for (let step = 0; step < SWIPE_STEP_COUNT; step++) {
      point.x += SWIPE_STEPS[direction].x;
      point.y += SWIPE_STEPS[direction].y;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  }
}
