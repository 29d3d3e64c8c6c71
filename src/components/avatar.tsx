import { avatarColors } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';
import type { TextVariant } from '@/src/theme/typography';

import { RemoteImage } from './remote-image';
import { Text } from './text';
import { detectScript } from './text-direction';

const TILE_RADIUS_RATIO = 0.31;

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** Selects the colours. Pass an id, so that they survive a rename. */
  seed?: string;
  shape?: 'circle' | 'tile';
}

function getInitials(name: string): string {
  // Two Arabic letters would join and read as a word.
  const initialCount = detectScript(name) === 'arabic' ? 1 : 2;
  const words = name.trim().split(/\s+/).slice(0, initialCount);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

function getAvatarColors(seed: string) {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

function getInitialsVariant(size: number): TextVariant {
  if (size >= 48) return 'figure';
  return size >= 36 ? 'button' : 'pill';
}

export function Avatar({ name, imageUrl = null, size = 42, seed = name, shape = 'circle' }: AvatarProps) {
  const { background, foreground } = getAvatarColors(seed);
  return (
    <RemoteImage
      uri={imageUrl}
      size={size}
      radius={shape === 'circle' ? radii.full : Math.round(size * TILE_RADIUS_RATIO)}
      backgroundColor={background}
      fallback={
        <Text variant={getInitialsVariant(size)} color={foreground} align="center" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      }
    />
  );
}
