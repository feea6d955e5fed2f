import type { CheckInReport } from '@mesura/core/checkIn/report';
import { StatTiles } from './StatTiles';
import { TrendHero } from './TrendHero';
import { WeekIntakeCard } from './WeekIntakeCard';

export function ReportCards({ report }: { report: CheckInReport }) {
  return (
    <>
      <TrendHero report={report} />
      <WeekIntakeCard report={report} />
      <StatTiles report={report} />
    </>
  );
}
