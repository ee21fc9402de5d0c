import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './baseQuery';

/** The generated code injects its endpoints here. Import `api` from '@/api' to call them. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
