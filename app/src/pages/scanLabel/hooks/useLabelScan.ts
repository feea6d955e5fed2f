import { LABEL_ERROR_CODES } from '@mesura/core/contract/label';
import { useEffect } from 'react';
import type { ScanFailure } from '@/features/scan/session';
import { useScanFlow } from '@/features/scan/useScanFlow';
import type { PageProps } from '@/navigation/params';
import { returnResult } from '@/navigation/routeResults';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** Returns the label error code of `failure`, or `no_label` for any other failure. */
export function getLabelErrorCode(failure: ScanFailure) {
  const responseCode = failure.kind === 'rejected' ? failure.code : undefined;
  const labelCode = Object.values(LABEL_ERROR_CODES).find((code) => code === responseCode);
  return labelCode ?? LABEL_ERROR_CODES.noLabel;
}

/** A scan flow that, on success, returns the label to the form that opened `route`. */
export function useLabelScan(route: PageProps<'ScanLabel'>['route']) {
  const { createLabelSession } = useRuntime().barcodes;
  const navigation = useNavigator();
  const flow = useScanFlow(createLabelSession);
  const label = flow.state.stage === 'review' ? flow.state.reply : null;

  useEffect(() => {
    if (!label) return;
    returnResult(route, label);
    navigation.pop();
  }, [label, navigation, route]);

  return flow;
}
