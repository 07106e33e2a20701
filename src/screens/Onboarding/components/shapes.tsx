import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import type { ToneName } from '../../../theme/tones';
import { TYPOGRAPHY } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

/** A 350 × 370 drawing that scales to fit its parent. */
export function Canvas({ children }: { children: ReactNode }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 350 370"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

interface CalloutProps {
  x: number;
  y: number;
  width: number;
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  detail: string;
}

export function Callout({
  x,
  y,
  width,
  icon: Glyph,
  tone,
  title,
  detail,
}: CalloutProps) {
  const { colors, tones } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        y={4}
        width={width}
        height={66}
        rx={20}
        fill={colors.backdrop}
        opacity={0.14}
      />
      <Rect
        width={width}
        height={66}
        rx={20}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Rect
        x={12}
        y={13}
        width={40}
        height={40}
        rx={13}
        fill={tones[tone].background}
      />
      <G transform="translate(20 21)">
        <Glyph size={24} color={tones[tone].foreground} />
      </G>
      <Text
        x={61}
        y={30}
        fontSize={14}
        fontFamily={TYPOGRAPHY.label.fontFamily}
        fill={colors.text}
      >
        {title}
      </Text>
      <Text
        x={61}
        y={47}
        fontSize={11}
        fontFamily={TYPOGRAPHY.body.fontFamily}
        fill={colors.secondaryText}
      >
        {detail}
      </Text>
    </G>
  );
}

function Phone({
  transform,
  children,
}: {
  transform: string;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        width={148}
        height={304}
        rx={22}
        fill={colors.background}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Rect x={54} y={9} width={40} height={9} rx={4.5} fill={colors.border} />
      {children}
    </G>
  );
}

function TextLine({
  x = 14,
  y,
  width,
}: {
  x?: number;
  y: number;
  width: number;
}) {
  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={7}
      rx={3.5}
      fill={useTheme().colors.border}
    />
  );
}

export function TicketPhone({ transform }: { transform: string }) {
  const { colors } = useTheme();
  return (
    <Phone transform={transform}>
      <Rect x={10} y={30} width={128} height={72} rx={12} fill="#8CC8EA" />
      <Circle cx={100} cy={55} r={12} fill="#FEF3C7" />
      <Path d="M10 78 36 56 60 76 82 62 110 80 138 60V90H10Z" fill="#F2A66F" />
      <Path
        d="M10 90 44 74 76 90 106 76 138 90A12 12 0 0 1 126 102H22A12 12 0 0 1 10 90Z"
        fill="#CF6F45"
      />
      <Text
        x={14}
        y={128}
        fontSize={17}
        fontFamily={TYPOGRAPHY.title.fontFamily}
        fill={colors.text}
      >
        LHR – LIS
      </Text>
      {[104, 76, 112, 64, 96, 82].map((width, index) => (
        <TextLine key={width} y={144 + index * 18} width={width} />
      ))}
      <Rect
        x={12}
        y={262}
        width={124}
        height={28}
        rx={14}
        fill={colors.primary}
      />
    </Phone>
  );
}

export function LibraryPhone({ transform }: { transform: string }) {
  const { colors, tones } = useTheme();
  return (
    <Phone transform={transform}>
      {[tones.indigo, tones.amber, tones.sky, tones.rose, tones.teal].map(
        ({ background, foreground }, index) => (
          <G key={background} transform={`translate(10 ${30 + index * 53})`}>
            <Rect
              width={128}
              height={46}
              rx={12}
              fill={colors.surface}
              stroke={colors.border}
            />
            <Rect
              x={94}
              y={7}
              width={26}
              height={32}
              rx={7}
              fill={background}
            />
            <Circle cx={107} cy={23} r={4} fill={foreground} />
            <TextLine x={18} y={13} width={66} />
            <TextLine x={18} y={26} width={44} />
          </G>
        ),
      )}
    </Phone>
  );
}
