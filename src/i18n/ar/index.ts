import { auth } from './auth';
import { common } from './common';
import { components } from './components';
import { forms } from './forms';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { pickup } from './pickup';
import { settings } from './settings';
import { team } from './team';

export const ar = { auth, common, components, forms, onboarding, orders, pickup, settings, team };
