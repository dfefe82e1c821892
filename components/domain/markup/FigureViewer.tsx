import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCloseWhenCovered } from '@/components/ui/useCloseWhenCovered';
import { countAsInFront } from '@/lib/device/foreground';

import { type EnlargedFigure, figurePage } from './figure-page';
import { MarkupFrame } from './MarkupFrame';

interface Props {
  figure: EnlargedFigure;
  onClose(): void;
}

export function FigureViewer({ figure, onClose }: Props) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const caption = figure.caption || t('markup.figure');
  // Studying a figure is work on the exercise, so the timer runs on.
  useEffect(() => countAsInFront(), []);
  useCloseWhenCovered(true, onClose);

  return (
    <Modal
      aria-label={t('markup.figure')}
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <View
        className="flex-1 bg-surface"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
          <Text tone="muted" className="flex-1">
            {t('markup.zoomHint')}
          </Text>
          <IconButton icon="close" label={t('markup.closeFigure')} onPress={onClose} />
        </View>
        <View className="flex-1">
          <MarkupFrame html={figurePage({ uri: figure.uri, caption })} label={caption} />
        </View>
      </View>
    </Modal>
  );
}
