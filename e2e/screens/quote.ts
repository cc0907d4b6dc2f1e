import type { Page } from '@playwright/test';

import { createAccount } from '../../tests/support/api';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import { waitForText } from '../support/interactions';

async function openQuote({ openApp, t }: ScreenContext, destination = ''): Promise<Page> {
  const url = `/quote?destination=${destination}`;
  const page = await openApp({ session: await createAccount(), url });
  await page.getByText(t('quote:prompt.title')).waitFor();
  return page;
}

async function calculateQuote(
  page: Page,
  { t }: ScreenContext,
  weight: string,
  sides: string[] = [],
) {
  await page.getByLabel(t('quote:form.weight')).fill(weight);
  for (const [index, side] of (['length', 'width', 'height'] as const).entries()) {
    await page.getByLabel(t(`quote:form.${side}`), { exact: true }).fill(sides[index] ?? '');
  }
  await page.getByRole('button', { name: t('quote:calculate'), exact: true }).click();
}

async function openCountryPicker(context: ScreenContext): Promise<Page> {
  const page = await openQuote(context, 'JP');
  await page.getByRole('button', { name: `${context.t('quote:form.destination')}: ` }).click();
  return waitForText(page, context.t('country.served'));
}

describeScreens('quote', {
  empty: (context) => openQuote(context),

  'country picker': openCountryPicker,

  async 'no country matches'(context) {
    const page = await openCountryPicker(context);
    await page.getByRole('searchbox').fill('zzzz');
    return waitForText(page, context.t('country.noMatch'));
  },

  async 'field errors'(context) {
    const page = await openQuote(context);
    await calculateQuote(page, context, '1.000', ['50']);
    await page.getByText(context.t('errors:ambiguous_number')).waitFor();
    return page;
  },

  async loading(context) {
    const page = await openQuote(context, 'JP');
    await holdRequests(page, '/quotes');
    await calculateQuote(page, context, '2');
    return page;
  },

  async 'volumetric weight'(context) {
    const page = await openQuote(context, 'JP');
    await calculateQuote(page, context, '2', ['50', '40', '40']);
    await page.getByText(context.t('quote:options')).waitFor();
    return page;
  },

  async 'long prices and a missing service'(context) {
    const page = await openQuote(context, 'AE');
    await calculateQuote(page, context, '999,5');
    await page.getByText(context.t('quote:notAvailable')).waitFor();
    return page;
  },

  async 'unserved country'(context) {
    const page = await openQuote(context, 'BT');
    await calculateQuote(page, context, '2');
    await page.getByText(context.t('quote:unserved.message')).waitFor();
    return page;
  },

  async error(context) {
    const page = await openQuote(context, 'JP');
    await refuseRequests(page, '/quotes');
    await calculateQuote(page, context, '2');
    await page.getByText(context.t('errors:service_unavailable')).waitFor();
    return page;
  },

  async offline(context) {
    const page = await openQuote(context, 'JP');
    await setAirplaneMode(page, true);
    await page.getByText(context.t('offline.title')).last().waitFor();
    return page;
  },
});
