import Svg, { G, Path, Rect } from 'react-native-svg';
import { View } from 'tamagui';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useColorResolver } from '@/theme/colors';
import { PictureFrame } from './PictureFrame';

const VIEWFINDER_CORNERS =
  'M14 42V26a12 12 0 0 1 12-12h16M138 14h16a12 12 0 0 1 12 12v16M166 178v16a12 12 0 0 1-12 12h-16M42 206H26a12 12 0 0 1-12-12v-16';

const MENU_LINES = [
  { y: 78, nameWidth: 52 },
  { y: 99, nameWidth: 38 },
  { y: 120, nameWidth: 58 },
  { y: 141, nameWidth: 44 },
  { y: 162, nameWidth: 32 },
];

/** A menu page inside a camera's viewfinder, in a 180 × 220 coordinate system. */
function ViewfinderIllustration() {
  const resolveColor = useColorResolver();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 180 220">
      <Path
        d={VIEWFINDER_CORNERS}
        fill="none"
        stroke={resolveColor('$onResultAccent')}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={30} y={30} width={120} height={160} rx={8} fill={resolveColor('$onResult')} />
      <Rect x={64} y={48} width={52} height={10} rx={5} fill={resolveColor('$result')} />
      {MENU_LINES.map(({ y, nameWidth }) => (
        <G key={y}>
          <Rect
            x={44}
            y={y}
            width={nameWidth}
            height={7}
            rx={3.5}
            fill={resolveColor('$onResultMuted')}
          />
          <Rect x={116} y={y} width={20} height={7} rx={3.5} fill={resolveColor('$primary')} />
        </G>
      ))}
    </Svg>
  );
}

export function CaptureTips() {
  return (
    <>
      <PictureFrame aria-hidden>
        <View position="absolute" top="$xl" bottom="$xl" left="$xl" right="$xl">
          <ViewfinderIllustration />
        </View>
      </PictureFrame>
      <ListCard>
        <ListRow
          icon="crop-free"
          title="One page, straight on"
          subtitle="Lay it flat and fill the frame"
        />
        <ListRow icon="wb-sunny" title="Even light" subtitle="Avoid glare and shadows" />
        <ListRow
          icon="lock-outline"
          title="Read on this phone"
          subtitle="You check each price before it’s added"
        />
      </ListCard>
    </>
  );
}
