import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { View } from 'react-native';

export function VideoPlayer({ url, onError }: { url: string; onError(): void }) {
  const player = useVideoPlayer(url);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <View className="aspect-video overflow-hidden rounded-field bg-text">
      <VideoView player={player} nativeControls style={{ width: '100%', height: '100%' }} />
    </View>
  );
}
