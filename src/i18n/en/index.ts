import { auth } from './auth';
import { branches } from './branches';
import { common } from './common';
import { components } from './components';
import { forms } from './forms';
import { hours } from './hours';
import { menu } from './menu';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { pickup } from './pickup';
import { product } from './product';
import { settings } from './settings';
import { team } from './team';

export const en = {
  auth,
  branches,
  common,
  components,
  forms,
  hours,
  menu,
  onboarding,
  orders,
  pickup,
  product,
  settings,
  team,
};
