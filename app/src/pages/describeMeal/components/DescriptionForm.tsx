import { DESCRIPTION_MAX_LENGTH } from '@mesura/core/recognition/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOnline } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const EXAMPLE_KINDS = ['egg', 'poultry', 'grain'] as const;

interface DescriptionFormProps {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => unknown;
}

export function DescriptionForm({ text, onChange, onSubmit }: DescriptionFormProps) {
  const { t } = useTranslation(['scan', 'addFood', 'common']);
  const isOnline = useOnline();
  const submit = useAction(onSubmit);
  const hasText = text.trim() !== '';
  useLeaveGuard(hasText);

  return (
    <Screen
      gap={space.md}
      header={<PageHeader title={t('addFood:options.describe')} close />}
      footer={
        <Button
          label={t('describe.submit')}
          icon={Sparkles}
          disabled={!hasText || !isOnline}
          onPress={submit.run}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon={WifiOff}
          title={t('common:failures.offline')}
          message={t('failure.offline')}
        />
      )}
      <Card gap={space.md}>
        <View style={layout.row}>
          <Tag tone="gold" icon={Sparkles} label={t('describe.earlyAccess')} />
        </View>
        <Field
          label={t('describe.label')}
          hint={t('describe.hint')}
          value={text}
          onChangeText={onChange}
          maxLength={DESCRIPTION_MAX_LENGTH}
          multiline
          autoFocus
        />
      </Card>
      {!hasText && (
        <ListGroup title={t('describe.examplesTitle')}>
          {EXAMPLE_KINDS.map((kind) => (
            <ListRow
              key={kind}
              leading={<FoodPicture food={{ name: t(`describe.examples.${kind}`), kind }} />}
              title={t(`describe.examples.${kind}`)}
              chevron={false}
              onPress={() => onChange(t(`describe.examples.${kind}`))}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
