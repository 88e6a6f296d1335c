import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceOutput, DeviceSettings } from '../../dev/services/fakeDevice';
import { API_URL } from './config';

export const RECEIPT_1500 = path.join(__dirname, '../../cases/receipts/images/gpay-light-1500.png');

type Name = string | RegExp;
type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Drives one simulated phone as a user would: by the roles and names of what is visible. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** With a dialog open, its button is the last match. */
  tap(name: Name): Promise<void> {
    return this.getButton(name).last().click();
  }

  /** A segment or a filter chip. */
  choose(name: Name): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async pickFile(buttonName: Name, file: PickedFile): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await chooser).setFiles(file);
  }

  /** `value` is YYYY-MM-DD or HH:mm. */
  async pickDate(fieldLabel: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${fieldLabel}:`));
    await this.page.getByLabel('System picker').fill(value);
    await this.page.locator('.system-dialog [type=submit]').click();
  }

  async setDevice(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.waitForFunction(() => window.device);
    await this.page.evaluate(changes => window.device.settings.setState(changes), settings);
  }

  /** Tells the app, and also drops every request, so that nothing can slip through. */
  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    const pattern = `${API_URL}/**`;
    await (isAirplaneMode ? this.page.route(pattern, route => route.abort()) : this.page.unroute(pattern));
    await this.setDevice({ isAirplaneMode });
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** What the app has copied, shared, opened or reported since it started. */
  async getOutputs(kind: DeviceOutput['kind']): Promise<string[]> {
    const outputs = await this.page.evaluate(() => window.device.outputs.getState());
    return outputs.filter(output => output.kind === kind).map(output => output.value);
  }

  /** Waits until a query whose key contains `name` is stored on the phone. */
  async waitForCache(name: string): Promise<void> {
    const isStored = (text: string) =>
      Object.keys(localStorage).some(key => key.includes('cache:') && key.includes(text));
    await expect.poll(() => this.page.evaluate(isStored, `"${name}"`)).toBe(true);
  }
}
