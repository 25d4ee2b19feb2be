import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildQrPath } from '../../features/groups/qrCode';
import { lightColors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';

const SIDE = 188;

/** Dark on light in both themes, since some scanners cannot read an inverted code. */
export function InviteQrCode({ link }: { link: string }): ReactElement {
  const { t } = useTranslation('groupTools');
  const { path, size } = useMemo(() => buildQrPath(link), [link]);
  return (
    <View accessible role="img" aria-label={t('qrCode')} style={styles.panel}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={lightColors.brand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: lightColors.card,
  },
});
