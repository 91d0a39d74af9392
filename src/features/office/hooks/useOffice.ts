import {
  type OfficeDay,
  type OfficeDevice,
  type OfficeDocument,
  type OfficePage,
  type ReviewEntry,
  type ReviewList,
  type SalesDocument,
  documentSchema,
  officeDaySchema,
  officeDaysSchema,
  officeDevicesSchema,
  officeDocumentsSchema,
  officeReviewSchema,
} from '@route-sales/core';
import type { z } from 'zod';

import { type RouteChoice, getRouteChoice } from '@/features/route/data/routeChoice';
import { useHostQuery } from '@/features/sync/hooks/useHostApi';
import { type Loadable, useStored } from '@/hooks/useStored';

/** A paged list on the server. */
export interface OfficeList<Row> {
  path: string;
  schema: z.ZodType<OfficePage<Row>>;
}

export const DEVICE_LIST: OfficeList<OfficeDevice> = { path: '/office/devices', schema: officeDevicesSchema };

/** An empty id means every route. */
export function dayList(routeId: string): OfficeList<OfficeDay> {
  return { path: routeId ? `/office/days?routeId=${routeId}` : '/office/days', schema: officeDaysSchema };
}

export function documentList(routeDayId: string): OfficeList<OfficeDocument> {
  return { path: `/office/days/${routeDayId}/documents`, schema: officeDocumentsSchema };
}

export function reviewList(list: ReviewList): OfficeList<ReviewEntry> {
  return { path: `/office/review/${list}`, schema: officeReviewSchema };
}

export function useOfficePage<Row>({ path, schema }: OfficeList<Row>, page: number): Loadable<OfficePage<Row>> {
  return useHostQuery(`${path}${path.includes('?') ? '&' : '?'}page=${page}`, schema);
}

export function useOfficeDay(routeDayId: string): Loadable<OfficeDay> {
  return useHostQuery(`/office/days/${routeDayId}`, officeDaySchema);
}

export function useOfficeDocument(documentId: string): Loadable<SalesDocument> {
  return useHostQuery(`/office/documents/${documentId}`, documentSchema);
}

export function useOfficeRoutes(): RouteChoice['routes'] {
  return useStored(getRouteChoice).data?.routes ?? [];
}
