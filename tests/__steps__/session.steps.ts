import type { StepDefinitions } from 'jest-cucumber';

import { signOut } from '@/api/generated';

import { callAs, createAccountWithoutProfile } from '../support/api';
import { scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

const sessionSteps: StepDefinitions = ({ given }) => {
  given('I have an account without a profile', async () => {
    scenario.session = await createAccountWithoutProfile();
  });

  given('my session is revoked', async () => {
    await signOut(callAs(scenario.session));
  });
};

bindFeature('session', sessionSteps);
