import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DateKey } from "@/src/lib/device/clock";
import { useStoredSnapshot } from "@/src/lib/hooks/use-stored-data";
import {
  listReviewItems,
  planReviewTrials,
  type ListeningTrial,
} from "@/src/lib/practice/listening/listening-trials";
import { finishListeningReview } from "@/src/lib/practice/listening/review-schedule";

type ListeningReview = {
  dateKey: DateKey;
  trialsQuery: UseQueryResult<ListeningTrial[]>;
  /** Its variable is the number of right answers. */
  completion: UseMutationResult<void, Error, number>;
};

export function useListeningReview(): ListeningReview {
  const { storage, catalog, device } = useServices();
  const [dateKey] = useState(device.clock.getDateKey);
  const trialsQuery = useStoredSnapshot(["reviewTrials"], async () =>
    planReviewTrials(await listReviewItems({ storage, catalog }, dateKey)),
  );
  const pairIds = trialsQuery.data?.map((trial) => trial.pair.id) ?? [];
  const completion = useMutation<void, Error, number>({
    mutationFn: () => finishListeningReview(storage, dateKey, pairIds),
  });
  return { dateKey, trialsQuery, completion };
}
