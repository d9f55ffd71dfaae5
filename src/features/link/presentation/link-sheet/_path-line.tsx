import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { t } from '@/core/i18n/translate';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { useLink } from '../link-store';
import { describeBlockage } from '../link-texts';
import { hasConfidence } from './_link-stats';
import { ProfileButton } from './_profile-preview';

interface PathLineProps {
  readonly result: LinkResult;
  /** For a summary that has no room for the profile's preview. */
  readonly hasProfileButton: boolean;
}

/** The path's class, length and blockage. It wraps between those, never inside one. */
export function PathLine({ result, hasProfileButton }: PathLineProps) {
  const system = useLengthSystem();
  const isPrevious = useLink((state) => state.request.status === 'failed');
  const details = [
    hasConfidence(result) && formatDistance(result.analysis.distanceM, system),
    describeBlockage(result, system),
  ].flatMap((detail) =>
    detail ? ` · ${detail.replaceAll(' ', '\u00A0')}` : []
  );
  return (
    <View style={styles.line}>
      <AppText variant="detail">
        {isPrevious && `${t('previousResult')}: `}
        <AppText variant="detailStrong">
          {t(`pathClass.${result.pathClass}`)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {details.join('')}
        </AppText>
      </AppText>
      {hasProfileButton && !isPrevious && <ProfileButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
