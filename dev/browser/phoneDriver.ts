import type { FrameLocator, Locator, Page } from '@playwright/test';
import { TEST_PIN, type PhoneId } from '../simulator/world/cast';

/** One phone's screen, used the way a person would use it. */
export class PhoneDriver {
  readonly frame: FrameLocator;

  constructor(
    readonly page: Page,
    readonly id: PhoneId,
  ) {
    this.frame = page.frameLocator(`iframe[name=${id}]`);
  }

  text(text: string | RegExp): Locator {
    return this.frame
      .getByText(text)
      .filter({ visible: true })
      .and(this.frame.locator(':not([aria-hidden=true] *)'))
      .first();
  }

  button(name: string | RegExp): Locator {
    return this.frame.getByRole('button', { name, exact: true }).last();
  }

  field(name: string): Locator {
    return this.frame.getByRole('textbox', { name, exact: true }).last();
  }

  card(name: string): Locator {
    return this.frame.getByRole('group', { name, exact: true });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) await this.field(name).fill(text);
  }

  async choose(name: string): Promise<void> {
    await this.frame.getByRole('radio', { name, exact: true }).click();
  }

  async flip(name: RegExp): Promise<void> {
    await this.frame.getByRole('switch', { name }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.frame.getByRole('tab', { name }).click();
  }

  async typePin(pin: string = TEST_PIN): Promise<void> {
    await this.tap(...pin);
  }
}
