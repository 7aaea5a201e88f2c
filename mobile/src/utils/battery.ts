import { LIMITS, type PanicButton } from '@earshot/protocol';

interface Battery {
  percent: number;
  isEstimate: boolean;
  isLow: boolean;
}

export const batteryOf = ({
  batteryPct,
  activationCount,
}: Pick<PanicButton, 'batteryPct' | 'activationCount'>): Battery => {
  const estimate = Math.max(0, 100 - (100 * activationCount) / LIMITS.ratedActivations);
  const percent = batteryPct ?? Math.ceil(estimate);
  return { percent, isEstimate: batteryPct === null, isLow: percent <= LIMITS.lowBatteryPct };
};
