import { legalDocumentNames } from '@mesura/core/legal/document';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';

/** Links to Terms and Privacy, after any `children` on the same row. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigator();
  return (
    <View style={[layout.wrap, layout.centre]}>
      {children}
      {legalDocumentNames.map((document) => (
        <Button
          key={document}
          variant="text"
          size="small"
          label={t(document)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}
