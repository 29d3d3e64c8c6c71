import type { Order } from '@/src/api/schema';
import { normalizeDigits } from '@/src/lib/digits';
import { matchesSearch } from '@/src/lib/search-text';

const CODE_SEPARATORS = /[\s#-]/g;

/** Matches any part of the customer's name, or of the code however it is typed: `A-1042`, `a1042`, `١٠٤٢`. */
export function matchesOrderSearch(order: Order, search: string): boolean {
  const codeSearch = normalizeDigits(search).replace(CODE_SEPARATORS, '');
  return (
    matchesSearch(order.customerFirstName, search) || matchesSearch(order.code.replace(CODE_SEPARATORS, ''), codeSearch)
  );
}
