import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

interface CameraLayoutProps {
  /** Fills the page behind the content: a CameraPreview or a BlurredPhoto. */
  background?: ReactNode;
  header: ReactNode;
  children: ReactNode;
}

/** A dark, full-bleed page. Its content scrolls when large text makes it overflow. */
export function CameraLayout({ background, header, children }: CameraLayoutProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View style={styles.page}>
      {background}
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        style={layout.fill}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.forestDeep },
  content: { flexGrow: 1, alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
}));
