import type { Locator, Page } from '@playwright/test';

// Earlier screens of the stack stay in the document, hidden.
export const findText = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export const findButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).last();

export const findField = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true }).last();

export const findOption = (page: Page, name: string): Locator =>
  page.getByRole('radio', { name, exact: true });
