import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './drawing';

export function SaladDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M46 41C32 40 25 30 25 17c14 0 24 9 21 24z" fill={color} opacity={0.55} />
      <Path d="M57 41C47 30 49 16 59 7c10 10 10 24-2 34z" fill={color} opacity={0.8} />
      <Path d="M43 38L32 24M57 39l1.5-21" stroke={paperColor} strokeWidth={1.8} />
      <Path d="M82 41c-1-13 6-21 18-22 1 12-5 21-18 22z" fill={color} opacity={0.4} />
      <Circle cx={75} cy={35} r={10} fill={paperColor} />
      <Circle cx={75} cy={35} r={6} stroke={color} strokeWidth={2} opacity={0.5} />
      <Path d="M24 41h72c0 13-8 23-20 27v4H44v-4c-12-4-20-14-20-27z" fill={color} />
      <Path d="M34 49c2 5 6 9 11 11" stroke={paperColor} strokeWidth={3} opacity={0.7} />
    </>
  );
}

export function BicycleDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Circle cx={101} cy={17} r={8} fill={color} opacity={0.45} />
      <Path d="M10 22h14M6 30h12" stroke={color} strokeWidth={2.5} opacity={0.35} />
      <G fill={paperColor} stroke={color} strokeWidth={3.5} strokeOpacity={0.6}>
        <Circle cx={34} cy={54} r={16} />
        <Circle cx={86} cy={54} r={16} />
      </G>
      <Path d="M34 54l15-22h28L57 54zM57 54L46 24M86 54L73 19h8" stroke={color} strokeWidth={3.5} />
      <Path d="M40 23h12" stroke={color} strokeWidth={5} />
      <Circle cx={57} cy={54} r={4.5} fill={color} />
    </>
  );
}

export function DrinksDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M37 15h10v10c0 6 8 7 8 15v27a5 5 0 0 1-5 5H34a5 5 0 0 1-5-5V40c0-8 8-9 8-15z"
        fill={color}
      />
      <Rect x={36} y={7} width={12} height={6} rx={2} fill={color} opacity={0.55} />
      <Rect x={34} y={44} width={16} height={18} rx={3} fill={paperColor} opacity={0.85} />
      <Path d="M79 52v18M70 70.5h18" stroke={color} strokeWidth={3} opacity={0.6} />
      <Path d="M68 20h22c2 7 4 12 4 18a15 15 0 0 1-30 0c0-6 2-11 4-18z" fill={paperColor} />
      <Path d="M64 39h30a15 15 0 0 1-30 0z" fill={color} opacity={0.6} />
      <Path d="M101 23h4M101 31h7M101 39h4M101 47h7" stroke={color} strokeWidth={2} opacity={0.5} />
    </>
  );
}

export function CookingPotDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M46 26c-6-6 5-10 0-16M60 26c-6-7 5-12 0-19M74 26c-6-6 5-10 0-16"
        stroke={color}
        strokeWidth={3}
        opacity={0.45}
      />
      <Path d="M20 47h10M90 47h10" stroke={color} strokeWidth={6} opacity={0.55} />
      <Path d="M31 40h58v20a12 12 0 0 1-12 12H43a12 12 0 0 1-12-12z" fill={color} />
      <Rect x={27} y={32} width={66} height={6} rx={3} fill={color} opacity={0.55} />
      <Path d="M52 64c-2-11 5-17 17-17 1 11-5 18-17 17z" fill={paperColor} />
      <Path d="M52 64l10-10" stroke={color} strokeWidth={1.8} />
    </>
  );
}

export function VoiceDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M26 6h36a12 12 0 0 1 12 12v16a12 12 0 0 1-12 12H34L22 55V45a12 12 0 0 1-8-11V18A12 12 0 0 1 26 6z"
        fill={paperColor}
      />
      <Path d="M28 21a6 6 0 1 1 9 5c-2 1-3 2-3 4M34 37v.1" stroke={color} strokeWidth={3.5} />
      <Path
        d="M60 28h36a12 12 0 0 1 12 12v16a12 12 0 0 1-8 11v10l-12-9H60a12 12 0 0 1-12-12V40a12 12 0 0 1 12-12z"
        fill={color}
      />
      <Path d="M62 45v6M70 40v16M78 37v22M86 42v12M94 46v4" stroke={paperColor} strokeWidth={3.5} />
    </>
  );
}
