import { createAccount } from '../../tests/support/api';
import { describeScreens } from '../support/describeScreens';

describeScreens('shell', {
  async 'unknown link'({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: '/no-such-screen' });
    await page.getByText(t('notFound.title')).waitFor();
    return page;
  },
});
