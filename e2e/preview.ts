import { test as base, expect } from '@playwright/test';

/** Drives the dev preview: the app inside the phone's frame, and the controls beside it. */
class Preview {
  constructor(page) {
    this.page = page;
    this.frame = page.getByTitle('Phone');
    this.phone = this.frame.contentFrame();
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getByRole(role, name) {
    return this.phone.getByRole(role, { name, exact: typeof name === 'string' }).last();
  }

  getByText(text) {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  async pressControl(name) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async toggleControl(label) {
    await this.page.getByLabel(label).click();
  }

  async setScreenSize(size) {
    await this.page.getByLabel('Screen size').selectOption(size);
  }

  async uploadText(label, text) {
    const file = { name: 'input.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
    await this.page.getByLabel(label).setInputFiles(file);
  }

  async openSection(name) {
    await this.getByRole('tab', name).click();
  }

  async addApps(...labels) {
    await this.pressButtons('Add apps');
    for (const label of labels) {
      await this.getByRole('searchbox', 'Search apps').fill(label);
      await this.getByRole('checkbox', label).click();
    }
    await this.pressButtons(/^Done/);
  }

  async longPressButton(name) {
    await this.getButton(name).click({ delay: 700 });
  }

  /** Drags with the mouse from a point of `locator`, given in fractions of its size. */
  async dragFrom(locator, { x = 0.5, y = 0.5, deltaX = 0, deltaY = 0 }) {
    await locator.hover();
    const box = await locator.boundingBox();
    const [startX, startY] = [box.x + box.width * x, box.y + box.height * y];
    await this.page.mouse.move(startX, startY);
    await this.page.mouse.down();
    await this.page.waitForTimeout(200);
    await this.page.mouse.move(startX + deltaX, startY + deltaY, { steps: 25 });
    await this.page.waitForTimeout(200);
    await this.page.mouse.up();
  }

  getLastLaunch() {
    return this.page.getByLabel('Last launch');
  }
}

/** Every test starts on a fresh install, and fails when the console shows an error. */
export const test = base.extend({
  preview: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.goto('/');
    const preview = new Preview(page);
    await expect(preview.getByText('No folders yet')).toBeVisible({ timeout: 90_000 });
    await runTest(preview);
    expect(errors).toEqual([]);
  },
});
