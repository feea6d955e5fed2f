import type { Placement } from '@mesura/core/diary/entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanningView } from '@/features/camera/components/ScanningView';
import { MealReview } from '../review/MealReview';
import { useFallbackActions } from '../useFallbackActions';
import type { ScanFlow } from '../useScanFlow';
import { DescriptionQuote } from './DescriptionQuote';
import { ScanFailureView } from './ScanFailureView';

interface ScanStagesProps {
  flow: ScanFlow;
  placement: Placement;
  /** The view of the input stage. */
  children: ReactNode;
}

/** Renders the view for the current stage of `flow`. */
export function ScanStages({ flow, placement, children }: ScanStagesProps) {
  const { t } = useTranslation('scan');
  const { manualAction, searchAction } = useFallbackActions(placement);
  const { state } = flow;

  switch (state.stage) {
    case 'input':
      return children;
    case 'recognizing':
      return (
        <ScanningView
          photoUri={state.request?.kind === 'photo' ? state.request.uri : undefined}
          title={t(`progress.title.${state.request?.kind ?? 'photo'}`)}
          message={t('progress.message')}
          onCancel={flow.reset}
        >
          {state.request?.kind === 'description' && <DescriptionQuote text={state.request.text} />}
        </ScanningView>
      );
    case 'failed':
      return (
        <ScanFailureView
          flow={flow}
          failure={state.failure}
          source={state.request}
          manualAction={manualAction}
          otherActions={[searchAction]}
          messages={{
            unrecognized: t('failure.unrecognized'),
            hint: t(`failure.hint.${state.request?.kind ?? 'photo'}`),
            offline: t('failure.offline'),
          }}
        />
      );
    case 'review':
      return (
        <MealReview
          request={state.request}
          reply={state.reply}
          initialPlacement={placement}
          onRestart={flow.reset}
        />
      );
  }
}
