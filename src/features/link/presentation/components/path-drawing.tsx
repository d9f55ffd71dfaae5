import type { Verdict } from '@ridgelink/protocol';
import { useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { chart, strokes } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import type { ChartGeometry } from '../../domain/chart-geometry';
import { VERDICT_STYLES } from '../verdict-style';

interface PathDrawingProps {
  readonly geometry: ChartGeometry;
  readonly distanceM: number;
  readonly verdict: Verdict;
}

/** The terrain, Fresnel zone, ray and antennas of a profile, for use inside an `Svg`. */
export function PathDrawing({
  geometry,
  distanceM,
  verdict,
}: PathDrawingProps) {
  const palette = usePalette();
  const id = useId();
  const rayColor = palette[VERDICT_STYLES[verdict].fill];
  const start = { x: geometry.getX(0), y: geometry.getRayY(0) };
  const end = { x: geometry.getX(distanceM), y: geometry.getRayY(distanceM) };
  const rayLine = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  const antennaProps = {
    r: chart.dotRadius,
    stroke: palette.card,
    strokeWidth: strokes.regular,
  };

  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}terrain`} x1="0" y1="0" x2="0" y2="1">
          <Stop
            offset="0"
            stopColor={palette.terrain}
            stopOpacity={chart.terrainTopOpacity}
          />
          <Stop
            offset="1"
            stopColor={palette.terrain}
            stopOpacity={chart.terrainBottomOpacity}
          />
        </LinearGradient>
        <ClipPath id={`${id}above-ray`}>
          <Path d={`${rayLine}V0H${start.x}Z`} />
        </ClipPath>
      </Defs>
      <Path
        testID="fresnel-zone"
        d={geometry.fresnelArea}
        fill={palette.accent}
        fillOpacity={chart.fresnelFillOpacity}
        stroke={palette.accent}
        strokeOpacity={chart.fresnelStrokeOpacity}
        strokeWidth={strokes.thin}
      />
      <Path d={geometry.terrainArea} fill={`url(#${id}terrain)`} />
      {geometry.clutterArea !== '' && (
        <Path
          testID="clutter"
          d={geometry.clutterArea}
          fill={palette.clutter}
          fillOpacity={chart.terrainTopOpacity}
          // Keeps low clutter visible on a tall chart.
          stroke={palette.clutter}
          strokeWidth={strokes.thick}
        />
      )}
      {geometry.obstacleArea !== '' && (
        <Path
          testID="obstacles"
          d={geometry.obstacleArea}
          fill={palette.textSecondary}
          stroke={palette.textSecondary}
          strokeWidth={strokes.thick}
        />
      )}
      <Path
        d={geometry.terrainArea}
        fill={palette.fails}
        fillOpacity={chart.obstructionOpacity}
        clipPath={`url(#${id}above-ray)`}
      />
      <Path
        testID="terrain-line"
        d={geometry.terrainLine}
        fill="none"
        stroke={palette.terrain}
        strokeWidth={strokes.regular}
        strokeLinejoin="round"
      />
      <Path
        testID="ray"
        d={rayLine}
        stroke={rayColor}
        strokeWidth={strokes.thick}
      />
      <Circle
        cx={start.x}
        cy={start.y}
        fill={palette.accent}
        {...antennaProps}
      />
      <Circle cx={end.x} cy={end.y} fill={rayColor} {...antennaProps} />
    </G>
  );
}
