import { QueryClient } from '@tanstack/react-query';

// Calls are tried whatever the system says of the network: the API client decides what offline means.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
