import type { Branch, Order, OrderItem, User, Workspace } from '@/src/api/schema';
import { MINUTE_MS } from '@/src/lib/duration';

let orderCount = 0;

export function getInstantInMinutes(minutes: number): string {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString();
}

/** An unsigned JWT: the app reads only its `iat` claim. */
export function buildToken(issuedAtMs = Date.now()): string {
  return `header.${Buffer.from(JSON.stringify({ iat: issuedAtMs / 1000 })).toString('base64url')}.signature`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'noora@example.com',
    displayName: 'Noora Saleh',
    photoUrl: null,
    locale: 'en',
    emailVerified: true,
    verificationResendAt: null,
    ...overrides,
  };
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: 'workspace-1',
    nameEn: 'Dhow Kitchen',
    nameAr: 'مطبخ السنبوك',
    logoUrl: null,
    bannerUrl: null,
    phone: '+97444123456',
    status: 'active',
    ownerId: 'user-1',
    createdAt: '2027-01-01T00:00:00.000Z',
    role: 'owner',
    ...overrides,
  };
}

export function buildBranch(overrides: Partial<Branch> = {}): Branch {
  const allDay = { open: '00:00', close: '00:00', breaks: [] };
  return {
    id: 'branch-1',
    workspaceId: 'workspace-1',
    nameEn: 'West Bay',
    nameAr: 'الخليج الغربي',
    area: 'West Bay',
    addressText: 'Building 12',
    lat: null,
    lng: null,
    hours: { 0: allDay, 1: allDay, 2: allDay, 3: allDay, 4: allDay, 5: allDay, 6: allDay },
    hoursOverrides: [],
    prepMinutes: 15,
    pickupPaused: false,
    pausedUntil: null,
    extraPrepMinutes: 0,
    busyUntil: null,
    openState: 'open',
    nextOpeningAt: null,
    openStateChangesAt: null,
    ...overrides,
  };
}

export function buildOrderItem(overrides: Partial<OrderItem> = {}): OrderItem {
  return {
    productId: 'product-1',
    nameSnapshot: { en: 'Chicken machboos', ar: 'مجبوس دجاج' },
    imageUrl: null,
    qty: 2,
    optionIds: [],
    options: [],
    unitPriceQar: '25.50',
    lineTotalQar: '51.00',
    note: null,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  orderCount += 1;
  return {
    id: `order-${orderCount}`,
    code: `A-${1000 + orderCount}`,
    workspaceId: 'workspace-1',
    branchId: 'branch-1',
    customerFirstName: 'Maryam',
    items: [buildOrderItem()],
    totalQar: '51.00',
    paymentStatus: 'paid',
    pickupAt: getInstantInMinutes(15),
    estimatedReadyAt: getInstantInMinutes(15),
    noShowAllowedAt: getInstantInMinutes(75),
    status: 'new',
    rejectReason: null,
    pinLockedUntil: null,
    verifiedBy: null,
    createdAt: getInstantInMinutes(0),
    updatedAt: getInstantInMinutes(0),
    ...overrides,
  };
}

export function buildNextVersion(order: Order, changes: Partial<Order>): Order {
  return { ...order, ...changes, updatedAt: new Date(Date.parse(order.updatedAt) + 1).toISOString() };
}
