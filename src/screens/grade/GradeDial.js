import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import AppText from '../../components/AppText';
import {MAX_SCORE} from '../../domain/grade/calculateGrade';
import {useTransitionValue} from '../../hooks/useTransitionValue';
import {usePalette} from '../../theme/ThemeProvider';

// A 270° arc of radius 45 in a 100 × 92 view box, open at the bottom.
const ARC_PATH = 'M 18.18 81.82 A 45 45 0 1 1 81.82 81.82';
const ARC_LENGTH = 0.75 * 2 * Math.PI * 45;
const ASPECT_RATIO = 0.92;
const ARC_PROPS = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: 9,
  strokeLinecap: 'round',
};

const LETTER_COLORS = {
  A: 'headerPass',
  B: 'headerPass',
  C: 'headerWarning',
  D: 'headerWarning',
  F: 'headerDanger',
};

const useAnimatedScore = score => {
  const [animatedScore, setAnimatedScore] = useState(0);
  const transition = useTransitionValue(score, {
    initialValue: 0,
    durationMs: 700,
  });

  useEffect(() => {
    const listenerId = transition.addListener(({value}) =>
      setAnimatedScore(value),
    );
    return () => transition.removeListener(listenerId);
  }, [transition]);

  return animatedScore;
};

const ScoreArc = ({grade}) => {
  const palette = usePalette();
  const filledLength = (useAnimatedScore(grade.score) / MAX_SCORE) * ARC_LENGTH;
  const color = grade.isInconclusive
    ? 'headerAccent'
    : LETTER_COLORS[grade.letter];

  return (
    <Path
      {...ARC_PROPS}
      stroke={palette[color]}
      strokeDasharray={[filledLength, 2 * ARC_LENGTH]}
    />
  );
};

/** `grade` is null before the first run. */
const GradeDial = ({grade, size}) => {
  const palette = usePalette();
  const height = size * ASPECT_RATIO;
  const label = grade
    ? `Grade ${grade.letter}, ${grade.score} out of ${MAX_SCORE}`
    : 'No grade';

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: size, height}}>
      <Svg
        width={size}
        height={height}
        viewBox="0 0 100 92"
        style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} stroke={palette.headerHighlight} />
        {grade && <ScoreArc grade={grade} />}
      </Svg>
      <AppText
        color="onHeader"
        isCentered
        allowFontScaling={false}
        style={[
          styles.letter,
          {
            marginTop: size * 0.22,
            fontSize: size * 0.38,
            lineHeight: size * 0.5,
          },
        ]}>
        {grade?.letter ?? '–'}
      </AppText>
      {grade && (
        <AppText
          variant="secondary"
          color="onHeaderMuted"
          isCentered
          allowFontScaling={false}
          style={[
            styles.score,
            {fontSize: size * 0.1, lineHeight: size * 0.14},
          ]}>
          {`${grade.score} / ${MAX_SCORE}`}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  letter: {fontWeight: '700'},
  score: {position: 'absolute', left: 0, right: 0, bottom: 4},
});

export default GradeDial;
