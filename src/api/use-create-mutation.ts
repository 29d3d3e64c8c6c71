import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';

import { TransportError } from '@/src/lib/request-errors';

import { useListCache } from './list-cache';

interface CreateOptions<Item, Body> {
  /** The key of the list that `fetchItems` reads. */
  queryKey: QueryKey;
  fetchItems: () => Promise<Item[]>;
  createItem: (body: Body) => Promise<Item>;
  /** Applies a draft that was edited after `item` was created from it. */
  updateItem: (item: Item, body: Body) => Promise<Item>;
  isCreatedFrom: (item: Item, body: Body) => boolean;
  onSuccess?: () => void;
}

interface UnansweredRequests<Body> {
  bodies: Body[];
  /** The items that were listed before the first of the requests. */
  previousIds: string[];
}

interface Names {
  nameEn?: string;
  nameAr?: string;
}

export function hasSameNames(item: Names, body: Names): boolean {
  return item.nameEn === body.nameEn && item.nameAr === body.nameAr;
}

/**
 * Creates one item from one draft. A request without an answer may have been applied, so the next attempt reads the
 * list first and reuses the item that it finds there.
 */
export function useCreateMutation<Item extends { id: string }, Body>(options: CreateOptions<Item, Body>) {
  const { queryKey, fetchItems, createItem, updateItem, isCreatedFrom, onSuccess } = options;
  const queryClient = useQueryClient();
  const listCache = useListCache<Item>(queryKey);
  const unansweredRequests = useRef<UnansweredRequests<Body>>(undefined);

  async function saveDraft(body: Body, { bodies, previousIds }: UnansweredRequests<Body>): Promise<Item> {
    if (bodies.length === 0) return createItem(body);
    const addedItems = (await fetchItems()).filter(({ id }) => !previousIds.includes(id));
    const createdItem = addedItems.find((item) => bodies.some((sentBody) => isCreatedFrom(item, sentBody)));
    if (!createdItem) return createItem(body);
    const isEdited = bodies.some((sentBody) => JSON.stringify(sentBody) !== JSON.stringify(body));
    return isEdited ? updateItem(createdItem, body) : createdItem;
  }

  return useMutation({
    mutationFn: async (body: Body) => {
      const listedIds = (queryClient.getQueryData<Item[]>(queryKey) ?? []).map(({ id }) => id);
      const requests = unansweredRequests.current ?? { bodies: [], previousIds: listedIds };
      try {
        return await saveDraft(body, requests);
      } catch (error) {
        if (error instanceof TransportError) {
          unansweredRequests.current = { ...requests, bodies: [...requests.bodies, body] };
        }
        throw error;
      }
    },
    onSuccess: (item) => {
      unansweredRequests.current = undefined;
      listCache.saveItem(item);
      onSuccess?.();
    },
    onError: listCache.refetch,
  });
}
