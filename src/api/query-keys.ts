/** Keys that belong to one workspace start with `workspaceData`, so that they can be removed together. */
export const queryKeys = {
  me: ['me'],
  myInvites: ['invites'],
  workspaces: ['workspaces'],
  workspaceData: (workspaceId: string) => ['workspace', workspaceId],
  branches: (workspaceId: string) => ['workspace', workspaceId, 'branches'],
  members: (workspaceId: string) => ['workspace', workspaceId, 'team', 'members'],
  invites: (workspaceId: string) => ['workspace', workspaceId, 'team', 'invites'],
  setup: (workspaceId: string) => ['workspace', workspaceId, 'setup'],
  orders: ['orders'],
  openOrders: ['orders', 'open'],
  doneOrderLists: ['orders', 'done'],
  doneOrders: (branchId: string) => ['orders', 'done', branchId],
  orderSummaries: ['orders', 'summary'],
  orderSummary: (branchId: string) => ['orders', 'summary', branchId],
  order: (orderId: string) => ['orders', 'detail', orderId],
  orderHistory: (orderId: string) => ['orders', 'history', orderId],
} as const;
