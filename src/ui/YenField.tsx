import { checkYen } from '../domain/item/draft';
import { grouped, yen } from '../text/numbers';
import { useText } from '../text/TextProvider';
import type { InputProps } from './Input';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props extends Omit<InputProps, 'inputMode'> {
  label: string;
  error?: string | null;
}

/** An amount, with how it is read shown beside the label. A number pad has no 万, so it has none. */
export function YenField(props: Props) {
  const { form } = useText();
  const asRead = checkYen(props.text).yen;
  const badge = asRead !== null && props.text !== grouped(asRead) && (
    <Text variant="detailStrong">{yen(asRead)}</Text>
  );
  return <TextField placeholder={form.hints.yen} badge={badge} {...props} />;
}
