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
import { useState } from 'react';
import type { z } from 'zod';

import { type RouteChoice, getRouteChoice } from '@/features/route/data/routeChoice';
import { useHostQuery } from '@/features/sync/hooks/useHostApi';
import { type Loadable, useStored } from '@/hooks/useStored';

export interface HostPages<Row> extends Loadable<OfficePage<Row>> {
  page: number;
  turnTo: (page: number) => void;
}

/** Another list, or another filter, starts from its first page. */
function useHostPages<Row>(path: string, schema: z.ZodType<OfficePage<Row>>): HostPages<Row> {
  const [turned, setTurned] = useState({ path, page: 0 });
  const page = turned.path === path ? turned.page : 0;
  const loaded = useHostQuery(`${path}${path.includes('?') ? '&' : '?'}page=${page}`, schema);
  return { ...loaded, page, turnTo: (wanted) => setTurned({ path, page: wanted }) };
}

/** An empty id means every route. */
export function useOfficeDays(routeId: string): HostPages<OfficeDay> {
  return useHostPages(routeId ? `/office/days?routeId=${routeId}` : '/office/days', officeDaysSchema);
}

/** Reloading either reloads both, so that the totals agree with the documents under them. */
export function useOfficeDay(routeDayId: string): { day: Loadable<OfficeDay>; documents: HostPages<OfficeDocument> } {
  const day = useHostQuery(`/office/days/${routeDayId}`, officeDaySchema);
  const documents = useHostPages(`/office/days/${routeDayId}/documents`, officeDocumentsSchema);
  function reload(): void {
    day.reload();
    documents.reload();
  }
  return { day: { ...day, reload }, documents: { ...documents, reload } };
}

export function useOfficeDocument(documentId: string): Loadable<SalesDocument> {
  return useHostQuery(`/office/documents/${documentId}`, documentSchema);
}

export function useReviewList(list: ReviewList): HostPages<ReviewEntry> {
  return useHostPages(`/office/review/${list}`, officeReviewSchema);
}

export function useOfficeDevices(): HostPages<OfficeDevice> {
  return useHostPages('/office/devices', officeDevicesSchema);
}

export function useOfficeRoutes(): RouteChoice['routes'] {
  return useStored(getRouteChoice).data?.routes ?? [];
}
