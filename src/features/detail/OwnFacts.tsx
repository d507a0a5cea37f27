import type { Item } from '../../domain/item/item';
import { isUnderWarranty } from '../../domain/item/warranty';
import { isReplaced } from '../../domain/plan/history';
import { useToday } from '../../services/Clock';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

/** Whatever else the user has entered. With nothing entered, it takes no room. */
export function OwnFacts({ item }: { item: Item }) {
  const { fields, dates } = useText();
  const { budgetYen, pricePaidYen, warrantyEnd, shopPhone, note } = item;
  const today = useToday();
  // Until the item is replaced, its budget and a warranty that holds stand at the top.
  const showsBudget = budgetYen !== null && isReplaced(item);
  const showsWarranty =
    warrantyEnd !== null && (isReplaced(item) || !isUnderWarranty(warrantyEnd, today));

  const facts = [
    { label: fields.budgetYen, value: showsBudget && yen(budgetYen) },
    { label: fields.pricePaidYen, value: pricePaidYen !== null && yen(pricePaidYen) },
    { label: fields.warrantyEnd, value: showsWarranty && dates.day(warrantyEnd) },
    { label: fields.shopPhone, value: shopPhone },
    { label: fields.note, value: note },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Card>
      {facts.map(({ label, value }) => (
        <Field key={label} label={label}>
          <Text selectable>{value}</Text>
        </Field>
      ))}
    </Card>
  );
}
