import type { Item } from '../../domain/item/item';
import { photoPath } from '../../storage/photoFiles';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { WidePicture } from '../picture/Picture';

/** The budget, note and photo that the user keeps with the item. */
export function OwnRecords({ item: { budgetYen, note, photoUri } }: { item: Item }) {
  const { fields } = useText();
  return (
    <>
      {(budgetYen !== null || note !== null) && (
        <Card>
          {budgetYen !== null && (
            <Field label={fields.budgetYen}>
              <Text variant="heading">{yen(budgetYen)}</Text>
            </Field>
          )}
          {note !== null && (
            <Field label={fields.note}>
              <Text selectable>{note}</Text>
            </Field>
          )}
        </Card>
      )}
      {photoUri !== null && <WidePicture path={photoPath(photoUri)} label={fields.photoUri} />}
    </>
  );
}
