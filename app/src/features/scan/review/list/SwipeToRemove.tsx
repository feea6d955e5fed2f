import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

const REMOVE_DISTANCE = 96;

/** Calls `onRemove` after a swipe to the left. The caller must also offer removal by button. */
export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="danger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  row: { backgroundColor: colors.card },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxl,
    backgroundColor: colors.dangerTint,
  },
}));
