import { auth } from './auth';
import { common } from './common';
import { components } from './components';
import { orders } from './orders';
import { pickup } from './pickup';
import { settings } from './settings';

export const en = { auth, common, components, orders, pickup, settings };
