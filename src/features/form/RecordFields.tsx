import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { Form } from './useDraft';

export function RecordFields({ form: { details, textField } }: { form: Form }) {
  const { hints } = useText().form;
  const budgetAsRead = details.budgetYen !== null && (
    <Text variant="detailStrong">{yen(details.budgetYen)}</Text>
  );
  return (
    <>
      {/* The full keyboard, since a number pad has no 万. */}
      <TextField {...textField('budgetYen')} placeholder={hints.budgetYen} badge={budgetAsRead} />
      <TextField {...textField('note')} placeholder={hints.note} multiline />
    </>
  );
}
