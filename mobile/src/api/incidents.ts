import {
  incidentSchema,
  incidentSummarySchema,
  liveLinkSchema,
  type Incident,
  type IncidentSummary,
  type LiveLink,
} from '@earshot/protocol';
import type { Call, Resource } from './client';
import { deleteWithPin } from './withPin';

const summaries = { reply: incidentSummarySchema.array(), isLive: true };

export const openIncidents: Resource<IncidentSummary[]> = {
  path: '/incidents?open=true',
  ...summaries,
};

export const incidentPage = (before?: string): Resource<IncidentSummary[]> => ({
  path: before ? `/incidents?before=${before}` : '/incidents',
  ...summaries,
});

export const incidentById = (id: string): Resource<Incident> => ({
  path: `/incidents/${id}`,
  reply: incidentSchema,
  isLive: true,
});

export const resolveIncident = (id: string, pinHash?: string): Call<Incident> => ({
  method: 'POST',
  path: `/incidents/${id}/resolve`,
  body: { pinHash },
  reply: incidentSchema,
});

export const startDrill: Call<Incident> = {
  method: 'POST',
  path: '/drills',
  reply: incidentSchema,
  changes: [openIncidents],
};

export const createLiveLink = (id: string): Call<LiveLink> => ({
  method: 'POST',
  path: `/incidents/${id}/link`,
  reply: liveLinkSchema,
});

export const deleteIncident = (id: string, pinHash: string): Call<void> =>
  deleteWithPin(`/incidents/${id}`, pinHash);
