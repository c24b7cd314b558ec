import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { TextButton } from '@/components/ui/text-button';
import type { LabelledAction } from '@/components/ui/touchable';
import type { ReadinessCheck } from '@/domain/alarm/readiness';
import type { ColorName } from '@/styles/colors';
import { GAPS } from '@/styles/metrics';

const RESULT_ICONS: Record<ReadinessCheck['result'], { name: IconName; color: ColorName }> = {
  passed: { name: 'checkmark-circle', color: 'successText' },
  failed: { name: 'alert-circle', color: 'errorText' },
  pending: { name: 'ellipsis-horizontal-circle', color: 'secondaryText' },
  note: { name: 'information-circle-outline', color: 'secondaryText' },
};

export function ReadinessLine({
  result,
  text,
  action,
}: ReadinessCheck & { action?: LabelledAction }): ReactElement {
  const isNote = result === 'note';
  return (
    <View style={styles.line}>
      <Icon {...RESULT_ICONS[result]} />
      <View style={styles.content}>
        <AppText
          variant={isNote ? 'subtitle' : 'body'}
          color={isNote ? 'secondaryText' : 'primaryText'}
        >
          {text}
        </AppText>
        {action && <TextButton isCompact {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAPS.row },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginVertical: -6 },
});
