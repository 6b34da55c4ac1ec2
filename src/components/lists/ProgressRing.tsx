import {View} from 'react-native';
import Typography from '../Typography';

const RING = 'absolute h-[56px] w-[56px] rounded-full border-[5px]';
const RIGHT_HALF = 'absolute right-0 h-[56px] w-[28px] overflow-hidden';
const LEFT_HALF = 'absolute left-0 h-[56px] w-[28px] overflow-hidden';
const SQUARE = 'absolute right-0 h-[56px] w-[56px]';

const turned = (degrees: number) => ({
  transform: [{rotate: `${degrees}deg`}],
});

interface ProgressRingProps {
  percent: number;
}

const ProgressRing = ({percent}: ProgressRingProps) => (
  <View
    accessible
    role="progressbar"
    aria-label="Progress"
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    className="h-[56px] w-[56px] items-center justify-center">
    <View className={`${RING} border-line`} />
    {/* Each half of the arc is a half ring, turned into a window that clips it. */}
    {[0, 180].map(start => {
      const sweep = Math.min(percent * 3.6 - start, 180);
      return (
        sweep > 0 && (
          <View key={start} className={SQUARE} style={turned(start)}>
            <View className={RIGHT_HALF}>
              <View className={SQUARE} style={turned(sweep)}>
                <View className={LEFT_HALF}>
                  <View className={`${RING} border-accent`} />
                </View>
              </View>
            </View>
          </View>
        )
      );
    })}
    <Typography variant="caption" maxFontSizeMultiplier={1.2}>
      {`${percent}%`}
    </Typography>
  </View>
);

export default ProgressRing;
