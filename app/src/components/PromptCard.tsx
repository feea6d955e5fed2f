import { View } from 'react-native';
import { joinUnits } from '@/locales/format/joinUnits';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { PictureTile, type PictureName } from './Picture';
import { Text } from './Text';

interface PromptCardProps {
  picture: PictureName;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction: ButtonProps;
}

/** A question that stays on the page until the user picks one of two answers. */
export function PromptCard({
  picture,
  title,
  message,
  primaryAction,
  secondaryAction,
}: PromptCardProps) {
  return (
    <Card padding={14} gap={space.sm}>
      <View style={[layout.row, { gap: space.md }]}>
        <PictureTile name={picture} />
        <View style={layout.fill}>
          <Text role="heading" weight="semibold">
            {joinUnits(title)}
          </Text>
          <Text variant="secondary" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      <View style={layout.wrap}>
        <Button variant="tint" size="small" {...primaryAction} />
        <Button variant="text" size="small" {...secondaryAction} />
      </View>
    </Card>
  );
}
