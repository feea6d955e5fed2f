import { sampleKinds, type SampleCounts } from '@mesura/core/progress/expenditure';
import { useTranslation } from 'react-i18next';

/** Lists what the suggested target still needs, such as "3 more weigh-ins". */
export function useFormatMissing() {
  const { t } = useTranslation('checkIn');
  return (missingCounts: SampleCounts) =>
    sampleKinds
      .filter((kind) => missingCounts[kind] > 0)
      .map((kind) => t(`missing.${kind}`, { count: missingCounts[kind] }))
      .join(', ');
}
