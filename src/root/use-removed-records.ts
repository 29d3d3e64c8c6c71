import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onRemoved` for each record that an earlier value of `records` had and the current one lacks. */
export function useRemovedRecords<Item extends { id: string }>(
  records: Item[] | undefined,
  onRemoved: (record: Item) => void,
): void {
  const previousRecords = useRef(records);
  const reportRemoval = useEffectEvent(onRemoved);

  useEffect(() => {
    if (!records) return;
    const currentIds = new Set(records.map(({ id }) => id));
    for (const record of previousRecords.current ?? []) {
      if (!currentIds.has(record.id)) reportRemoval(record);
    }
    previousRecords.current = records;
  }, [records]);
}
