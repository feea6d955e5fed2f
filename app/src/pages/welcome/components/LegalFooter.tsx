import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';

export function LegalFooter() {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigator();
  return (
    <View style={[layout.wrap, layout.centre, { columnGap: 0 }]}>
      <Text variant="caption" color="secondary" align="center">
        {t('welcome.privacyNotice')}
      </Text>
      <View style={{ flexDirection: 'row' }}>
        {(['terms', 'privacy'] as const).map((document) => (
          <Button
            key={document}
            label={t(`common:${document}`)}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </View>
  );
}
