import { getStats } from '@app/db/repositories/statsRepository';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

const statsApi = api.injectEndpoints({
  endpoints: build => ({
    getStats: build.query({
      queryFn: defineRead(({ database, clock }) =>
        getStats(database, clock.getNow()),
      ),
      providesTags: ['Space', 'Item', 'Today'],
    }),
  }),
});

export const { useGetStatsQuery } = statsApi;
