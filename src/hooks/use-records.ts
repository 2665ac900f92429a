import { keepPreviousData, type Query, type QueryClient, useQuery } from '@tanstack/react-query';

import type { Loading } from '@/models/progress';
import type { Store, TableName, Tables } from '@/models/store';

import { useServices } from './contexts';

const tablesRead = new WeakMap<Query, Set<string | symbol>>();

/** Re-runs each read that used a table just written. Returns a way to stop. */
export function followStore(client: QueryClient, store: Store): () => void {
  return store.onChange((written: ReadonlySet<TableName>) => {
    const predicate = (query: Query): boolean =>
      [...written].some((table) => tablesRead.get(query)?.has(table));
    // Dropped rather than marked stale, so that no screen ever opens on old records.
    client.removeQueries({ type: 'inactive', predicate });
    // A first read still under way would otherwise be kept.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
}

interface Options {
  /** Reads once when the screen opens and never again: for the values that a form starts from. */
  once?: boolean;
  /** Shows the last result while a new key loads. */
  keepShown?: boolean;
}

/** Reads from the store, and again whenever a table that the read used is written. */
export function useRecords<Data>(
  key: unknown[],
  read: (tables: Tables) => Promise<Data>,
  { once, keepShown }: Options = {},
): Loading<Data> {
  const { store } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: key,
    queryFn: ({ client, queryKey }) => {
      if (once) return read(store);
      const used = new Set<string | symbol>();
      tablesRead.set(client.getQueryCache().find({ queryKey })!, used);
      return read(
        new Proxy(store, { get: (tables, name) => used.add(name) && Reflect.get(tables, name) }),
      );
    },
    ...(once && { gcTime: 0 }),
    ...(keepShown && { placeholderData: keepPreviousData }),
  });
  return { data, error, retry: () => void refetch() };
}
