import { DESCRIPTION_MAX_LENGTH } from '@mesura/core/recognition/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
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
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { useSubmitDraft } from '@/features/scan/drafts/hooks';
import { useExampleWeight } from '@/features/scan/useExampleWeight';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PageProps } from '@/navigation/params';
import { useOnline, useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const EXAMPLE_KINDS = ['egg', 'poultry', 'grain'] as const;

export function DescribeMealPage({ route: { params } }: PageProps<'DescribeMeal'>) {
  const { t } = useTranslation(['scan', 'addFood', 'common']);
  const { drafts } = useRuntime().scan;
  const isOnline = useOnline();
  const requireAiConsent = useRequireAiConsent();
  const submitDraft = useSubmitDraft();
  const weight = useExampleWeight();
  const [text, setText] = useState(params.text ?? '');
  const hasText = text.trim() !== '';
  const allowLeave = useLeaveGuard(hasText);

  const submit = useAction(async () => {
    if (!(await requireAiConsent())) return;
    const id = await drafts.createDraft({ target: params, text });
    allowLeave();
    submitDraft(id);
  });

  return (
    <Screen
      gap={space.md}
      header={<PageHeader title={t('addFood:options.describe')} close />}
      footer={
        <Button
          label={t(isOnline ? 'describe.submit' : 'describe.submitLater')}
          icon={Sparkles}
          disabled={!hasText}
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
          onChangeText={setText}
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
              leading={
                <FoodPicture food={{ name: t(`describe.examples.${kind}`, { weight }), kind }} />
              }
              title={t(`describe.examples.${kind}`, { weight })}
              chevron={false}
              onPress={() => setText(t(`describe.examples.${kind}`, { weight }))}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
