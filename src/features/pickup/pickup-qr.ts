import { z } from 'zod';

// `orderId` becomes a URL segment, where a value such as `summary` would select another route.
const pickupQrSchema = z.object({ orderId: z.guid(), pickupToken: z.string().min(1) });

export type PickupQr = z.infer<typeof pickupQrSchema>;

/** Returns undefined for a QR code that is not a pickup code. */
export function parsePickupQr(payload: string): PickupQr | undefined {
  try {
    return pickupQrSchema.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
}
