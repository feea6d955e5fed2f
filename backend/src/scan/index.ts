import { scanDescribe, scanPhoto } from '@mesura/core/contract/scan';
import type { MealInput } from '@mesura/core/recognition/buildScanReply';
import { hasChanges } from '@mesura/core/recognition/hasChanges';
import type { AiFeature } from '../ai/features';
import type { Context } from '../context';
import type { Call } from '../http/serve';
import { preparePhoto } from './preparePhoto';
import { recognizeMeal } from './recognizeMeal';
import { streamMeal } from './streamMeal';

type ScanCall = Call<typeof scanPhoto> | Call<typeof scanDescribe>;

export function serveScan({ serve, metered }: Context) {
  function answerScan(call: ScanCall, feature: AiFeature, input: MealInput) {
    const { files: photos = [], sendItem } = call;
    const { fix } = input;
    return metered(
      call,
      feature,
      (ask, { charge }) => {
        // A fix is a list of edits, which apply only as a whole.
        if (!sendItem || fix) return recognizeMeal(ask, input, ...photos);
        return streamMeal(ask, input, photos, (streamedItem) => {
          sendItem(streamedItem);
          charge();
        });
      },
      (meal) => !fix || hasChanges(meal, fix),
    );
  }

  serve(
    scanPhoto,
    (call) => {
      const { note, fix } = call.input;
      return answerScan(call, fix ? 'fix' : 'scan', { language: call.language, note, fix });
    },
    { shrink: preparePhoto },
  );

  serve(scanDescribe, (call) => {
    const { text, fix } = call.input;
    return answerScan(call, 'describe', { language: call.language, description: text, fix });
  });
}
