import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { logError } from "@/src/lib/logger";
import type { Services } from "@/src/lib/services";

const ServicesContext = createContext<Services | null>(null);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = services.storage.subscribe(() => void queryClient.invalidateQueries());
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error("useServices was called outside ServicesProvider");
  return services;
}

/** All data is local: it needs no network, and it is fresh until the storage reports a change. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError("Query failed", error) }),
    mutationCache: new MutationCache({ onError: (error) => logError("Mutation failed", error) }),
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
}
