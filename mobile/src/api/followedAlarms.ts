import { followedAlarmSchema, type FollowedAlarm } from '@earshot/protocol';
import type { Call, Resource } from './client';

export const followedAlarms: Resource<FollowedAlarm[]> = {
  path: '/followed-alarms',
  reply: followedAlarmSchema.array(),
  isLive: true,
};

export const followedAlarmById = (id: string): Resource<FollowedAlarm> => ({
  path: `/followed-alarms/${id}`,
  reply: followedAlarmSchema,
  isLive: true,
});

export const answerAlarm = (id: string): Call<FollowedAlarm> => ({
  method: 'POST',
  path: `/followed-alarms/${id}/answer`,
  reply: followedAlarmSchema,
  changes: [followedAlarms, followedAlarmById(id)],
});
