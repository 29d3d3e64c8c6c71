import { Text } from '@/src/components/text';
import { useAnnouncement } from '@/src/components/use-announcement';

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="error" role="alert">
      {message}
    </Text>
  );
}
