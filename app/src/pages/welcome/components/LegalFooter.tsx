import { legalDocumentNames } from '@mesura/core/legal/document';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

/** Its links are grey, so that they do not compete with the sign-in options. */
export function LegalFooter() {
  const { t } = useTranslation(['common', 'onboarding']);
  const navigation = useNavigator();
  return (
    <View style={[layout.wrap, layout.centre]}>
      <Text variant="caption" color="secondary" align="center" style={layout.shrink}>
        {t('onboarding:welcome.privacyNotice')}
      </Text>
      <View style={styles.links}>
        {legalDocumentNames.map((document) => (
          <Touchable
            key={document}
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.target}
          >
            <Text variant="caption" color="secondary" style={styles.link}>
              {t(document)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { ...layout.row, gap: space.md },
  target: { ...layout.centre, minWidth: size.touch, minHeight: size.touch },
  link: { textDecorationLine: 'underline' },
});
