import type { Branch, Order, User, Workspace } from '@/src/api/schema';
import { isOrderOpen } from '@/src/lib/order-status';

import { buildBranch, buildUser, buildWorkspace } from './factories';
import { installFakeApi } from './fake-api';

interface RestaurantData {
  user: User;
  workspaces: Workspace[];
  branches: Branch[];
  orders: Order[];
}

/** A fake API that answers the reads of the Orders tab from `data`, which a test may change. */
export function installFakeRestaurant(overrides: Partial<RestaurantData> = {}) {
  const data = {
    user: buildUser(),
    workspaces: [buildWorkspace()],
    branches: [buildBranch()],
    orders: [],
    ...overrides,
  };
  const api = installFakeApi();

  api.setRoute('GET /me', () => data.user);
  api.setRoute('PATCH /me', ({ body }) => (data.user = { ...data.user, ...(body as Partial<User>) }));
  api.setRoute('GET /workspaces', () => data.workspaces);
  api.setRoute('GET /invites', () => []);
  api.setRoute('POST /device-tokens', ({ body }) => ({ id: 'device-token-1', ...(body as object) }));
  for (const { id } of data.workspaces) {
    api.setRoute(`GET /workspaces/${id}/setup`, () => ({
      hasLogo: false,
      hasBranch: true,
      hasHours: true,
      hasProduct: false,
      hasTeam: false,
    }));
    api.setRoute(`GET /workspaces/${id}/reports/today`, () => ({ totalQar: '0.00', orderCount: 0, hours: [] }));
    api.setRoute(`GET /workspaces/${id}/branches`, () => data.branches.filter(({ workspaceId }) => workspaceId === id));
  }
  api.setRoute('GET /orders', ({ query }) => ({
    results: data.orders.filter((order) => isOrderOpen(order) === (query.get('state') === 'open')),
    next: null,
  }));
  api.setRoute('GET /orders/summary', () => ({
    todayCount: data.orders.length,
    doneTodayCount: data.orders.filter((order) => !isOrderOpen(order)).length,
  }));
  for (const { id } of data.orders) {
    api.setRoute(`GET /orders/${id}`, () => data.orders.find((order) => order.id === id));
    api.setRoute(`GET /orders/${id}/history`, () => []);
  }

  /** Replaces the stored version of `order`, and returns it for use as a response. */
  function saveOrder(order: Order): Order {
    data.orders = [...data.orders.filter(({ id }) => id !== order.id), order];
    return order;
  }

  return { ...api, data, saveOrder };
}
