import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef } from 'react';
import { View } from 'react-native';

export function VideoPlayer({ url, onError }: { url: string; onError(): void }) {
  const player = useVideoPlayer(url);
  const started = useRef(false);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    // It is ready again after each seek, which must not undo a pause.
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  });
  return (
    <View className="aspect-video overflow-hidden rounded-field bg-text">
      <VideoView player={player} nativeControls style={{ width: '100%', height: '100%' }} />
    </View>
  );
}
