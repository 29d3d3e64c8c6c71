import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** The error of a field that is not a text input. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="error" role="alert">
      {message}
    </Text>
  );
}
