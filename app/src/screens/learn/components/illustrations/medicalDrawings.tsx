import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './drawing';

const VIRUS_SPIKE_ANGLES = [0, 45, 90, 135];

export function LiverDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M57 52c-5 6-5 14 0 15s8-8 7-17z" fill={color} opacity={0.4} />
      <Path
        d="M20 38c0-15 11-23 27-23 8 0 15 2 22 4 1 9 0 20-3 30-8 6-17 7-24 11-6 4-10 8-15 7-6-2-7-16-7-29z"
        fill={color}
      />
      <Path
        d="M72.5 20c10 1 20-2 28-1 5 1 5 6 2 10-8 10-19 16-32 18.5 2-9 3-18 2-27.5z"
        fill={color}
        opacity={0.6}
      />
      <Path d="M28 38c0-8 5-13 13-15" stroke={paperColor} strokeWidth={3} opacity={0.7} />
      <Path d="M92 53v10M87 58h10M14 15v6M11 18h6" stroke={color} strokeWidth={2} opacity={0.5} />
    </>
  );
}

export function BloodTestDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <G transform="rotate(-6 46 42)">
        <Rect x={22} y={12} width={48} height={58} rx={7} fill={paperColor} />
        <Path d="M31 23h18" stroke={color} strokeWidth={4} />
        <Path d="M31 36h30M31 47h30M31 58h30" stroke={color} strokeWidth={4} opacity={0.25} />
        <Circle cx={42} cy={36} r={4} fill={color} />
        <Circle cx={55} cy={47} r={4} fill={color} />
        <Circle cx={38} cy={58} r={4} fill={color} />
      </G>
      <G transform="rotate(10 88 42)">
        <Path d="M80 20h16v42a8 8 0 0 1-16 0z" fill={paperColor} />
        <Path d="M80 40h16v22a8 8 0 0 1-16 0z" fill={color} opacity={0.6} />
        <Rect x={77.5} y={12} width={21} height={11} rx={3.5} fill={color} />
        <Circle cx={86} cy={58} r={2} fill={paperColor} />
        <Circle cx={90.5} cy={49} r={1.5} fill={paperColor} />
      </G>
    </>
  );
}

function Virus({ color, transform }: { color: string; transform: string }): ReactElement {
  return (
    <G transform={transform} opacity={0.5}>
      <Circle r={7} fill={color} />
      {VIRUS_SPIKE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0 8v3M0-8v-3"
          stroke={color}
          strokeWidth={2.4}
          transform={`rotate(${angle})`}
        />
      ))}
    </G>
  );
}

export function ShieldDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Virus color={color} transform="translate(19 28)" />
      <Virus color={color} transform="translate(100 54) scale(0.9) rotate(20)" />
      <Virus color={color} transform="translate(98 20) scale(0.55)" />
      <Path
        d="M60 9c8 6 16 8 25 9v21c0 16-10 27-25 33-15-6-25-17-25-33V18c9-1 17-3 25-9z"
        fill={color}
      />
      <Path d="M60 9c8 6 16 8 25 9v21c0 16-10 27-25 33z" fill={paperColor} opacity={0.2} />
      <Path d="M49 40l8 8 15-16" stroke={paperColor} strokeWidth={5} />
    </>
  );
}

export function MedicineDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={26} y={23} width={38} height={47} rx={8} fill={color} opacity={0.55} />
      <Rect x={28} y={11} width={34} height={10} rx={3.5} fill={color} />
      <Rect x={31} y={34} width={28} height={25} rx={4} fill={paperColor} />
      <Path d="M45 41v11M39.5 46.5h11" stroke={color} strokeWidth={4} />
      <G transform="rotate(35 87 33)">
        <Path d="M79 33v-10a8 8 0 0 1 16 0v10z" fill={color} />
        <Path d="M79 33v10a8 8 0 0 0 16 0V33z" fill={paperColor} />
      </G>
      <Circle cx={92} cy={62} r={8} fill={color} opacity={0.55} />
      <Path d="M88 65l8-6" stroke={paperColor} strokeWidth={2} />
    </>
  );
}

export function CheckUpDrawing({ color, paperColor }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={24} y={15} width={60} height={54} rx={8} fill={paperColor} />
      <Path d="M24 30v-7a8 8 0 0 1 8-8h44a8 8 0 0 1 8 8v7z" fill={color} opacity={0.55} />
      <Path d="M39 11v9M69 11v9" stroke={color} strokeWidth={4} />
      <Path
        d="M34 40h3M46 40h3M58 40h3M34 50h3M58 50h3M34 60h3M46 60h3M58 60h3"
        stroke={color}
        strokeWidth={4}
        opacity={0.3}
      />
      <Path d="M44 50l3 3 5-6" stroke={color} strokeWidth={2.5} />
      <Path
        d="M86 72C74 64 68 58 68 50c0-10 13-13 18-4 5-9 18-6 18 4 0 8-6 14-18 22z"
        fill={color}
      />
      <Path d="M75 55h6l3-5 4 10 3-5h6" stroke={paperColor} strokeWidth={2} />
    </>
  );
}
