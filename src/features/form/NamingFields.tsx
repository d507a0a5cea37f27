import { useText } from '../../text/TextProvider';
import { TextField } from '../../ui/TextField';
import { PlaceField } from '../pickers/PlaceField';
import type { Form } from './useDraft';

/** What tells an item from others of its kind. */
export function NamingFields({ form: { textField } }: { form: Form }) {
  const { hints } = useText().form;
  return (
    <>
      <TextField {...textField('name')} placeholder={hints.name} />
      <PlaceField {...textField('place')} />
      <TextField {...textField('model')} placeholder={hints.model} autoCapitalize="characters" />
    </>
  );
}
