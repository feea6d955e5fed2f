import { scanLabel } from '@mesura/core/contract/label';
import type { Context } from '../context';
import { preparePhoto } from '../scan/preparePhoto';
import { parseLabel } from './parseLabel';
import { buildLabelRequest } from './prompt';

export function serveLabel({ serve, metered }: Context) {
  serve(
    scanLabel,
    (call) =>
      metered(call, 'label', async (ask) =>
        parseLabel(await ask(buildLabelRequest(call.files[0]))),
      ),
    { shrink: preparePhoto },
  );
}
