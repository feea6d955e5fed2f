import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface ErrorLogSheetProps {
  visible: boolean;
  errorLog: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function ErrorLogSheet({ errorLog, ...sheetProps }: ErrorLogSheetProps) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  return (
    <Sheet title={t('errorLog.title')} {...sheetProps}>
      <Text variant="secondary" color="secondary">
        {t('errorLog.explanation')}
      </Text>
      <View style={styles.log}>
        <Text selectable variant="caption">
          {errorLog}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  log: { padding: space.md, borderRadius: radius.inset, backgroundColor: colors.inset },
}));
