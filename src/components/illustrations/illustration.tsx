import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/src/theme/colors';

import { BranchDrawing } from './branch-drawing';
import { DoneDrawing } from './done-drawing';
import { ErrorDrawing } from './error-drawing';
import { KitchenDrawing } from './kitchen-drawing';
import { LockedDrawing } from './locked-drawing';
import { MailDrawing } from './mail-drawing';
import { MenuDrawing } from './menu-drawing';
import { OfflineDrawing } from './offline-drawing';
import { OrdersDrawing } from './orders-drawing';
import { ReadyDrawing } from './ready-drawing';
import { SearchDrawing } from './search-drawing';
import { SuccessDrawing } from './success-drawing';
import { TeamDrawing } from './team-drawing';
import { WelcomeDrawing } from './welcome-drawing';

const DRAWINGS = {
  welcome: WelcomeDrawing,
  orders: OrdersDrawing,
  kitchen: KitchenDrawing,
  ready: ReadyDrawing,
  done: DoneDrawing,
  menu: MenuDrawing,
  branch: BranchDrawing,
  team: TeamDrawing,
  mail: MailDrawing,
  search: SearchDrawing,
  offline: OfflineDrawing,
  error: ErrorDrawing,
  locked: LockedDrawing,
  success: SuccessDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

const HERO_CANVAS = { width: 320, height: 260 };
const SPOT_CANVAS = { width: 200, height: 144 };

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** Objects in a spot drawing stand on y = 132. */
function SpotBackdrop() {
  return (
    <>
      <Path d="M44.4 133a72 72 0 1 1 111.2 0z" fill={colors.cream} />
      <Circle cx={174} cy={40} r={5} fill={colors.deepCream} />
      <Circle cx={19} cy={104} r={3.5} fill={colors.deepCream} />
      <Path d="M32 133h136M176 133h6M18 133h6" stroke={colors.peach} strokeWidth={3} />
    </>
  );
}

/** Decorative: the title next to an illustration states its meaning. */
export function Illustration({ name, width }: IllustrationProps) {
  const Drawing = DRAWINGS[name];
  const isHero = name === 'welcome';
  const canvas = isHero ? HERO_CANVAS : SPOT_CANVAS;
  const displayWidth = width ?? canvas.width;
  return (
    <Svg
      aria-hidden
      width={displayWidth}
      height={(displayWidth * canvas.height) / canvas.width}
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {!isHero && <SpotBackdrop />}
        <Drawing />
      </G>
    </Svg>
  );
}
