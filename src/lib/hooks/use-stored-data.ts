import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useId } from "react";

/**
 * Loads stored data, and loads it again after each change to the storage. A screen that is covered
 * by another defers that until it is visible again. `key` must hold every argument of `loadData`.
 */
export function useStoredData<Data>(
  key: QueryKey,
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey: key, queryFn: loadData, subscribed: useIsFocused() });
}

/** Loads stored data once for this visit to a screen, and ignores later changes. */
export function useStoredSnapshot<Data>(
  key: QueryKey,
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey: [...key, useId()], queryFn: loadData, staleTime: "static" });
}
