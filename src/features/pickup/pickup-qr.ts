import { z } from 'zod';

const pickupQrSchema = z.object({ orderId: z.string(), pickupToken: z.string().min(1) });

export type PickupQr = z.infer<typeof pickupQrSchema>;

/** Returns undefined for a QR code that is not a pickup code. */
export function parsePickupQr(payload: string): PickupQr | undefined {
  try {
    return pickupQrSchema.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
}
