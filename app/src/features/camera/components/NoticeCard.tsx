import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useToastClearance } from '@/components/Toast/useToastClearance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsNarrowWindow, useIsShortWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { radius, space } from '@/styles/tokens';

export interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryActions: ButtonProps[];
  /** Rendered between the message and the actions. */
  children?: ReactNode;
}

/** The card at the bottom of a CameraLayout that explains an error and offers the next steps. */
export function NoticeCard({
  icon,
  title,
  message,
  primaryAction,
  secondaryActions,
  children,
}: NoticeCardProps) {
  // In a short window, the icon would take the space that the viewfinder needs.
  const showsIcon = !useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const [height, setHeight] = useState(0);
  useToastClearance(Math.max(useBottomInset(), space.md) + height);
  useAnnouncement(title);
  return (
    <Card
      gap={space.lg}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.card}
    >
      <View role="alert" style={[layout.centre, layout.stack]}>
        {showsIcon && <IconTile icon={icon} tone="warning" size={52} />}
        <Text role="heading" variant={isNarrowWindow ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
        {children}
      </View>
      <View style={layout.stack}>
        <Button {...primaryAction} />
        <View style={styles.secondaryActions}>
          {secondaryActions.map((action) => (
            <Button
              key={action.label}
              variant="tint"
              size={isNarrowWindow ? 'small' : 'medium'}
              style={styles.secondaryAction}
              {...action}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', marginTop: 'auto', borderRadius: radius.sheet },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  secondaryAction: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: 6 },
});
