import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

export function FieldError({
  message,
  align,
}: {
  message?: string | null;
  align?: TextProps['align'];
}) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="medium" color="danger" align={align}>
      {message}
    </Text>
  );
}
