import { activity } from './activity';
import { alarm } from './alarm';
import { auth } from './auth';
import { branches } from './branches';
import { common } from './common';
import { components } from './components';
import { delay } from './delay';
import { forms } from './forms';
import { hours } from './hours';
import { intake } from './intake';
import { menu } from './menu';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { pickup } from './pickup';
import { product } from './product';
import { reports } from './reports';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { stock } from './stock';
import { team } from './team';
import { ticket } from './ticket';

export const ar = {
  activity,
  alarm,
  auth,
  branches,
  common,
  components,
  delay,
  forms,
  hours,
  intake,
  menu,
  onboarding,
  orders,
  pickup,
  product,
  reports,
  settings,
  spreadsheet,
  stock,
  team,
  ticket,
};
