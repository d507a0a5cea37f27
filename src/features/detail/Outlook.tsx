import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSign } from '../../domain/checks/signs';
import { isUnderWarranty } from '../../domain/item/warranty';
import type { Timed } from '../../domain/timing/timing';
import { useToday } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { layout, radius, space, useColors, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ReplaceSheet } from '../history/ReplaceSheet';
import { openBroken } from '../navigation';
import { PlanYearSheet } from '../plan/PlanYearSheet';
import { WarrantyRow } from '../warranty/WarrantyRow';

/** What is true of the item now, and what can be done about it. */
export function Outlook({ timed }: { timed: Timed }) {
  const text = useText();
  const wording = useWording();
  const today = useToday();
  const [sheet, setSheet] = useState<'plan' | 'replace' | null>(null);
  const closeSheet = () => setSheet(null);
  const { item } = timed;

  return (
    <>
      <RowsCard>
        {openSign(item) && (
          <Row
            tone="alarm"
            icon="alert"
            label={text.checks.flagged}
            onPress={() => openBroken(item.id)}
          />
        )}
        <Row
          tone="answer"
          icon="calendar-clock"
          label={wording.next(timed)}
          aside={wording.amount(item)}
          onPress={() => setSheet('plan')}
        />
        {item.warrantyEnd !== null && isUnderWarranty(item.warrantyEnd, today) && (
          <WarrantyRow item={item} />
        )}
      </RowsCard>
      <View style={layout.wrap}>
        <Action
          icon="wrench-outline"
          label={text.broken.itBroke}
          onPress={() => openBroken(item.id)}
        />
        <Action icon="calendar-edit" label={text.plan.planAYear} onPress={() => setSheet('plan')} />
        <Action
          icon="swap-horizontal"
          label={text.history.replacedIt}
          onPress={() => setSheet('replace')}
        />
      </View>

      {sheet === 'plan' && <PlanYearSheet timed={timed} onClose={closeSheet} />}
      {sheet === 'replace' && <ReplaceSheet item={item} onClose={closeSheet} />}
    </>
  );
}

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const colors = useColors();
  const largeText = useLargeText();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, !largeText && layout.fill, { backgroundColor: colors.tint }]}
    >
      <Icon name={icon} />
      <Text variant="detailStrong" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.s,
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
