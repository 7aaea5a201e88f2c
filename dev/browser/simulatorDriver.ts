import { DURATIONS } from '@earshot/protocol';
import type { Locator, Page } from '@playwright/test';
import { startDevServer } from '../server/devServer';
import { servePages } from '../server/pages';
import {
  BUTTONS,
  PHONES,
  PHONE_IDS,
  type ButtonName,
  type PhoneId,
  type SPOTS,
  type ThingId,
} from '../simulator/world/cast';
import { CONTROL_PATH, type Control, type ControlState } from '../simulator/world/control';
import { changeHandset, createWorld } from '../simulator/world/worldStore';
import { PhoneDriver } from './phoneDriver';

/** The simulator's page, for browser tests, benchmarks and screenshots. */
export class SimulatorDriver {
  private constructor(
    readonly page: Page,
    readonly address: string,
    readonly stop: () => Promise<void>,
  ) {}

  /** Serves the built simulator, with its clock paused. */
  static async start(page: Page, databaseUrl: string): Promise<SimulatorDriver> {
    const { address, stop } = await startDevServer(databaseUrl, await servePages('build'));
    const driver = new SimulatorDriver(page, address, stop);
    await driver.control({ isPaused: true });
    return driver;
  }

  async control(data: Control = {}): Promise<ControlState> {
    const reply = await this.page.request.post(new URL(CONTROL_PATH, this.address).href, { data });
    return reply.json() as Promise<ControlState>;
  }

  /** Calls the API with a seeded phone's token. */
  async api<Reply>(phone: PhoneId, route: string, data?: object): Promise<Reply> {
    const [method, path = ''] = route.split(' ');
    const headers = { Authorization: `Bearer ${(await this.control()).tokens[phone]}` };
    const reply = await this.page.request.fetch(new URL(path, this.address).href, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return JSON.parse((await reply.text()) || 'null') as Reply;
  }

  /** Opens the page with only these phones switched on, and the first of them in hand. */
  async open(inHand: PhoneId, ...others: PhoneId[]): Promise<PhoneDriver> {
    const on = [inHand, ...others];
    const world = createWorld({ inHand });
    for (const id of PHONE_IDS) changeHandset(world, id, { isOn: on.includes(id) });
    const [key, state] = [
      `${(await this.control()).runId}/world`,
      JSON.stringify(world.getState()),
    ].map(text => JSON.stringify(text));
    await this.page.addInitScript(`if (location.port) localStorage[${key}] ??= ${state}`);
    await this.page.goto(this.address);
    for (const id of on) {
      await this.phone(id)
        .frame.getByText(/Carried by|A button raises|Send me a code/)
        .first()
        .waitFor({ state: 'attached' });
    }
    await this.skip(0);
    return this.phone(inHand);
  }

  phone(id: PhoneId): PhoneDriver {
    return new PhoneDriver(this.page, id);
  }

  async pickUp(id: PhoneId): Promise<PhoneDriver> {
    await this.region('Phones').getByRole('button', { name: PHONES[id].label }).click();
    return this.phone(id);
  }

  async skip(ms: number): Promise<void> {
    await this.page.evaluate(`simulator.skip(${ms})`);
  }

  async hold(target: Locator, ms: number = DURATIONS.hold): Promise<void> {
    await target.hover();
    await this.page.mouse.down();
    await target.locator('xpath=..').getByText('Keep holding').waitFor();
    await this.skip(ms);
    await this.page.mouse.up();
  }

  async press(button: ButtonName = 'keyring'): Promise<void> {
    await this.hold(this.page.getByRole('button', { name: `Hold ${BUTTONS[button].label}` }));
  }

  /** A press, and the whole of its cancel window. */
  async raiseAlarm(button?: ButtonName): Promise<void> {
    await this.press(button);
    await this.skip(DURATIONS.cancelWindow);
  }

  async testPress(button: ButtonName = 'keyring'): Promise<void> {
    await this.page
      .getByRole('group', { name: BUTTONS[button].label })
      .getByRole('button', { name: 'Test press' })
      .click();
  }

  async move(spot: keyof typeof SPOTS, ...things: ThingId[]): Promise<void> {
    for (const thing of things) {
      await this.page.getByLabel('What to move').selectOption(thing);
      await this.page.getByLabel('Move to', { exact: true }).selectOption(spot);
    }
  }

  /** On the phone in hand. */
  async set(
    name: string,
    isOn: boolean,
    group: 'Switches' | 'Permissions' = 'Switches',
  ): Promise<void> {
    await this.page.getByRole('group', { name: group }).getByLabel(name).setChecked(isOn);
  }

  region(name: string): Locator {
    return this.page.getByRole('region', { name, exact: true });
  }

  /** Newest first. */
  messages(heading: string): Locator {
    return this.page.getByRole('article', { name: heading });
  }

  notification(text: string): Locator {
    return this.region('Notifications').getByRole('button', { name: text });
  }

  async reply(from: string, text: string): Promise<void> {
    const message = this.messages(`Text to ${from}`).first();
    await message.getByRole('textbox').fill(text);
    await message.getByRole('button').click();
    await message.getByPlaceholder(`Replied “${text}”`).waitFor();
  }

  async openLink(textTo: string): Promise<Page> {
    const opening = this.page.context().waitForEvent('page');
    await this.messages(`Text to ${textTo}`).first().getByRole('link').click();
    return opening;
  }
}
