import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, yearOfDay } from '../../domain/days';
import type { PlaceChoice } from '../../domain/item/places';
import type { Budget } from '../../domain/plan/budget';
import { isStale, type Saving } from '../../domain/plan/savings';
import { useToday } from '../../services/Clock';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card, Divider } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SavingSheet } from './SavingSheet';

interface Props {
  budget: Budget;
  /** Without any, ¥0 would read as an answer. */
  hasAmounts: boolean;
  place: PlaceChoice;
  saving: Saving | null;
}

export function MonthlyCard({
  budget: { monthlyYen, later, withoutAmount },
  hasAmounts,
  place,
  saving,
}: Props) {
  const { plan, common, dates } = useText();
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const until = later && plan.until(later.afterYear, yearOfDay(today));
  const then = later && plan.thereafter(yen(later.monthlyYen));
  const covers =
    withoutAmount.length === 0 ? plan.coversAll : plan.coversSome(withoutAmount.length);
  const typedIn = saving && dates.month(dayOf(new Date(saving.updatedAt)));

  return (
    <Card style={styles.card}>
      {hasAmounts ? (
        <View
          accessible
          aria-label={common.sentence([plan.monthly, yen(monthlyYen), until, then, covers])}
        >
          <Hint>{plan.monthly}</Hint>
          <View style={styles.amount}>
            <Text variant="figure">{yen(monthlyYen)}</Text>
            <Text>{until}</Text>
          </View>
          {then && <Text>{then}</Text>}
          <Hint>{covers}</Hint>
        </View>
      ) : (
        <Field label={plan.monthly}>
          <Text variant="bodyStrong">{plan.needsAmounts}</Text>
        </Field>
      )}
      <View>
        <Divider />
        <Touchable
          label={common.sentence([plan.saved, saving && yen(saving.yen), typedIn])}
          onPress={() => setEditing(true)}
          style={[layout.row, styles.saved]}
        >
          <View style={[layout.spread, layout.fill]}>
            <Text>
              {plan.saved} <Hint>{typedIn}</Hint>
            </Text>
            {saving && <Text variant="bodyStrong">{yen(saving.yen)}</Text>}
          </View>
          <Icon name="pencil-outline" size={20} />
        </Touchable>
        {saving && isStale(saving, today) && <Notice tone="warning" message={plan.savedIsOld} />}
      </View>
      {editing && <SavingSheet place={place} saving={saving} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingBottom: space.s },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  saved: { paddingTop: space.xs },
});
