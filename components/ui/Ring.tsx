import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorHex, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

interface Props {
  seconds: number;
  secondsLeft: number;
  color: ColorHex;
  trackColor: ColorHex;
  children: ReactNode;
}

/** A ring that closes as time is worked. It only draws: the library's own clock never runs. */
export function Ring({ seconds, secondsLeft, color, trackColor, children }: Props) {
  return (
    <View aria-hidden>
      <CountdownCircleTimer
        // It reads its time once, when it mounts.
        key={`${secondsLeft}/${seconds}`}
        duration={seconds}
        initialRemainingTime={secondsLeft}
        size={50}
        strokeWidth={6.5}
        trailStrokeWidth={5}
        strokeLinecap="butt"
        colors={trackColor}
        trailColor={color}
      >
        {() => children}
      </CountdownCircleTimer>
    </View>
  );
}
