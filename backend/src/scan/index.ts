import { prepareNameLookup } from '@mesura/core/catalogue/nameLookup';
import { scanDescribe, scanPhoto } from '@mesura/core/contract/scan';
import { hasChanges } from '@mesura/core/recognition/buildFixReply';
import type { Context } from '../context';
import { preparePhoto } from './preparePhoto';
import { recognizeMeal } from './recognizeMeal';

export function serveScan({ serve, metered }: Context) {
  prepareNameLookup();

  serve(
    scanPhoto,
    (call) => {
      const { note, fix } = call.input;
      return metered(
        call,
        fix ? 'fix' : 'scan',
        (ask) => recognizeMeal(ask, { language: call.language, note, fix }, call.file),
        (meal) => !fix || hasChanges(meal, fix),
      );
    },
    { shrink: preparePhoto },
  );

  serve(scanDescribe, (call) => {
    const { text, fix } = call.input;
    return metered(call, 'describe', (ask) =>
      recognizeMeal(ask, { language: call.language, description: text, fix }),
    );
  });
}
