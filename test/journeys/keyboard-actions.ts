import { expect, type Locator, type Page } from '@playwright/test';

const MAX_TAB_COUNT = 100;

type Role = Parameters<Page['getByRole']>[0];

/** The key that moves the focus toward `target`; null once `target` has it. */
function getKeyToward(target: Element) {
  const focusedElement = document.activeElement ?? document.body;
  if (focusedElement === target) return null;
  const isBefore =
    focusedElement.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_PRECEDING;
  return isBefore ? 'Shift+Tab' : 'Tab';
}

async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    const key = await target.evaluate(getKeyToward);
    if (!key) return;
    await target.page().keyboard.press(key);
  }
  throw new Error(`${target} was not reached within ${MAX_TAB_COUNT} presses of Tab.`);
}

/** Operates `page` with Tab, Enter and typed text only: no click and no programmatic focus. */
export function createKeyboardDriver(page: Page) {
  async function activateControl(role: Role, name: string | RegExp) {
    await tabTo(page.getByRole(role, { name, exact: true }).last());
    await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
  }

  return {
    page,
    activateControl,
    pressButton: (name: string | RegExp) => activateControl('button', name),
    /** Waits for the sheet to close, because it traps the focus until then. */
    async submitSheet(buttonName: string) {
      await activateControl('button', buttonName);
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async typeText(label: string, text: string) {
      await tabTo(page.getByRole('textbox', { name: label, exact: true }));
      await page.keyboard.insertText(text);
    },
  };
}

export type KeyboardDriver = ReturnType<typeof createKeyboardDriver>;
