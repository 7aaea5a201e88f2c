import {
  helpRequestSchema,
  type HelpRequest,
  type HelpResponse,
  type Point,
} from '@earshot/protocol';
import { noContent, type Call, type Resource } from './client';

export const helpRequests: Resource<HelpRequest[]> = {
  path: '/help-requests',
  reply: helpRequestSchema.array(),
  isLive: true,
};

export const helpRequestById = (id: string): Resource<HelpRequest> => ({
  path: `/help-requests/${id}`,
  reply: helpRequestSchema,
  isLive: true,
});

export const respondToRequest = (id: string, body: HelpResponse): Call<HelpRequest> => ({
  method: 'POST',
  path: `/help-requests/${id}/response`,
  body,
  reply: helpRequestSchema,
  changes: [helpRequests, helpRequestById(id)],
});

const postPoint = (path: string, { lat, lng }: Point): Call<void> => ({
  method: 'POST',
  path,
  body: { lat, lng },
  ...noContent,
});

export const replyToProbe = (id: string, point: Point): Call<void> =>
  postPoint(`/probes/${id}/reply`, point);

export const shareHelperPosition = (id: string, point: Point): Call<void> =>
  postPoint(`/help-requests/${id}/position`, point);
