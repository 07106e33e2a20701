import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { CalendarEntry, Destination } from '../../domain/calendarEntry';
import type { TimeRange } from '../../domain/dates';
import type { Product } from '../../services/Billing';
import type { ScreenshotPage } from '../../services/PhotoLibrary';
import type { Services } from '../../services/Services';
import { type DestinationKind, readDestinations } from './readDestinations';

const PICKER_PAGE_SIZE = 150;

/** Calls a service. RTK Query passes the store's extra argument as `unknown`. */
function queryService<Data>(
  extra: unknown,
  read: (services: Services) => Promise<Data>,
) {
  return read(extra as Services).then(
    data => ({ data }),
    (error: unknown) => ({ error: String(error) }),
  );
}

/** Device data that screens display, cached for as long as a screen shows it. */
export const deviceQueries = createApi({
  reducerPath: 'deviceQueries',
  baseQuery: fakeBaseQuery<string>(),
  keepUnusedDataFor: 0,
  tagTypes: ['Photos', 'Calendar', 'Destinations'],
  endpoints: builder => ({
    getScreenshots: builder.infiniteQuery<ScreenshotPage, null, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: ({ pageParam }, { extra }) =>
        queryService(extra, ({ photoLibrary }) =>
          photoLibrary.getScreenshots({
            pageSize: PICKER_PAGE_SIZE,
            cursor: pageParam ?? undefined,
          }),
        ),
      providesTags: ['Photos'],
    }),
    getCalendarEntries: builder.query<CalendarEntry[], TimeRange>({
      queryFn: (range, { extra }) =>
        queryService(extra, ({ calendar }) => calendar.findEntries(range)),
      providesTags: ['Calendar'],
    }),
    getDestinations: builder.query<Destination[], DestinationKind>({
      queryFn: (kind, { extra }) =>
        queryService(extra, services => readDestinations(services, kind)),
      providesTags: ['Destinations'],
    }),
    getProducts: builder.query<Product[], null>({
      queryFn: (_argument, { extra }) =>
        queryService(extra, ({ billing }) => billing.getProducts()),
    }),
  }),
});

export const { invalidateTags } = deviceQueries.util;
export const {
  useGetCalendarEntriesQuery,
  useGetDestinationsQuery,
  useGetProductsQuery,
  useGetScreenshotsInfiniteQuery,
} = deviceQueries;
