import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text/Text';
import { useTheme } from '../../../theme/useTheme';
import { styles } from '../ReviewScreen.styles';

/** At least as tall as the hero's title and button, so that the hero's height never changes. */
const DIAMETER = 76;
const STROKE_WIDTH = 7;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ProgressRing({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}) {
  const { colors } = useTheme();
  const fraction = doneCount / Math.max(1, totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reviewed today"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...CIRCLE} stroke={colors.surface} />
        {doneCount > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
          />
        )}
      </Svg>
      <View style={styles.ringLabel}>
        <Text
          variant="rowTitle"
          color="onTint"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
        >
          {totalCount < 100
            ? `${doneCount}/${totalCount}`
            : `${Math.floor(fraction * 100)}%`}
        </Text>
      </View>
    </View>
  );
}
