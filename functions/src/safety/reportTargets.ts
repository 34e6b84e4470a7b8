import type { ReportTargetType } from '@bahane/domain';
import type { Backend, ReportTarget } from '../runtime';

export function reportTargetFor({ steps }: Backend, type: ReportTargetType): ReportTarget {
  const [target] = steps.flatMap(({ reportTargets }) => reportTargets?.[type] ?? []);
  if (!target) throw new Error(`No context takes reports of a ${type}`);
  return target;
}
