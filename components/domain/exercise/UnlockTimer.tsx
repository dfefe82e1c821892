import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Ring } from '@/components/ui/Ring';
import { useOpenSheetCount } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { accents } from '@/constants/design';
import type { Exercise } from '@/core/schemas/exercise';
import { formatMinutesSeconds } from '@/core/time';
import { unlockSecondsOf } from '@/core/unlock-rule';
import { useOffline } from '@/hooks/useOffline';
import { useUnlock } from '@/hooks/work/useUnlock';
import { useWork } from '@/hooks/work/useWork';

interface Props {
  exercise: Exercise;
  /** Whether the statement is drawn, on the focused screen. */
  statementOnShow: boolean;
  onShowSolution(): void;
}

/** The countdown to the solution, and then the button that opens it. */
export function UnlockTimer({ exercise, statementOnShow, onShowSolution }: Props) {
  const { t } = useTranslation();
  const uncovered = useOpenSheetCount() === 0;
  const { stage, secondsLeft } = useUnlock(exercise, statementOnShow && uncovered);
  const offline = useOffline();
  const narrow = useWindowDimensions().width < 350;
  const retrying = useWork((work) => work.retrying);

  if (stage === 'unlocked')
    return <Button icon="lock-open" label={t('unlock.show')} onPress={onShowSolution} />;

  function describe(): [icon: IconName, title: string, hint: string] {
    if (stage === 'counting') {
      const hint = t(exercise.solutionIsDraft ? 'unlock.inPreparation' : 'unlock.counting');
      return [
        'lock-closed',
        t('unlock.countdown', { time: formatMinutesSeconds(secondsLeft) }),
        hint,
      ];
    }
    if (stage === 'no-solution')
      return ['hourglass-outline', t('unlock.noSolution'), t('unlock.noSolutionHint')];
    if (stage === 'in-preparation')
      return ['pencil', t('unlock.inPreparation'), t('unlock.earned')];
    if (offline) return ['cloud-offline', t('unlock.needsConnection'), t('unlock.earned')];
    return ['lock-open', t('unlock.fetching'), t(retrying ? 'unlock.retrying' : 'unlock.earned')];
  }

  const [icon, title, hint] = describe();
  return (
    <View
      role="timer"
      className={`min-h-control flex-row items-center ${narrow ? '-mr-1 gap-2' : 'gap-3'}`}
    >
      {stage === 'no-solution' ? (
        <Tile accent="muted" icon={icon} />
      ) : (
        <Ring
          seconds={unlockSecondsOf(exercise)}
          secondsLeft={secondsLeft}
          color={accents.brand.color}
          trackColor={accents.brand.tint}
        >
          <Icon name={icon} size={18} tone="brand" />
        </Ring>
      )}
      <View className="flex-1">
        <Text strong size={narrow ? 'body' : 'lead'} style={{ fontVariant: ['tabular-nums'] }}>
          {title}
        </Text>
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      </View>
    </View>
  );
}
