import { noContent, type Call } from './client';

export const deleteWithPin = (
  path: string,
  pinHash: string,
  changes?: Call<void>['changes'],
): Call<void> => ({ method: 'DELETE', path, body: { pinHash }, changes, ...noContent });
