import { formatSignedPercent } from '@/domain/percent';

export function formatUplift(upliftPct: number): string {
  return upliftPct > 0 ? formatSignedPercent(upliftPct) : 'None';
}
