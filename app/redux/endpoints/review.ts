import { getReviewQueue, getSpaceReview } from '@app/db/reads/reviewReads';
import {
  countDueItems,
  getDueCriteria,
} from '@app/db/repositories/dueRepository';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

export const reviewApi = api.injectEndpoints({
  endpoints: build => ({
    countDueItems: build.query({
      queryFn: defineRead(async ({ database, clock }) =>
        countDueItems(database, await getDueCriteria(database, clock.getNow())),
      ),
      providesTags: ['Item', 'Settings', 'Today'],
    }),
    getReviewQueue: build.query({
      queryFn: defineRead(getReviewQueue),
      providesTags: ['Item', 'Space', 'Settings', 'Today'],
    }),
    getSpaceReview: build.query({
      queryFn: defineRead(getSpaceReview),
      providesTags: ['Item'],
    }),
  }),
});

export const {
  useCountDueItemsQuery,
  useGetReviewQueueQuery,
  useGetSpaceReviewQuery,
} = reviewApi;
