import { getLabelNutrients } from '@mesura/core/diary/typedNutrients';
import { FREE_DAILY_LABELS } from '@mesura/core/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { FoodForm } from '@/features/foods/useFoodForm';
import { useIsPro } from '@/features/subscription/hooks';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRequestResult } from '@/navigation/routeResults';
import { useOnline } from '@/runtime/context';

/** Opens the ScanLabel page and fills `form` with its result. */
export function LabelScanCard({ form }: { form: FoodForm }) {
  const { t } = useTranslation(['barcode', 'common']);
  const isPro = useIsPro();
  const isOnline = useOnline();
  const requestLabel = useRequestResult('ScanLabel');
  const [isFilled, setFilled] = useState(false);
  useAnnouncement(isFilled ? t('label.filled') : null);

  const scanLabel = useAction(async () => {
    Keyboard.dismiss();
    const label = await requestLabel();
    if (!label) return;

    form.setValues(getLabelNutrients(label));
    if (label.name && !form.nameField.value.trim()) form.setValues({ name: label.name });
    if (!form.gramsField.value.trim()) form.setValues({ grams: label.servingG });
    form.setLabelServingG(label.servingG);
    setFilled(true);
  });

  return (
    <>
      {isOnline ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={ScanText} tone="green" />}
            title={t('label.open')}
            subtitle={isPro ? t('label.openHint') : t('label.cost', { limit: FREE_DAILY_LABELS })}
            onPress={scanLabel.run}
          />
        </ListGroup>
      ) : (
        <Banner icon={WifiOff} title={t('common:failures.offline')} message={t('label.offline')} />
      )}
      {isFilled && <Banner tone="green" icon={CircleCheck} message={t('label.filled')} />}
    </>
  );
}
