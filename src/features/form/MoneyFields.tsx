import { useText } from '../../text/TextProvider';
import { Hint } from '../../ui/Text';
import { YenField } from '../../ui/YenField';
import type { Form } from './useDraft';

export function MoneyFields({ form: { textField } }: { form: Form }) {
  const text = useText();
  return (
    <>
      <YenField {...textField('pricePaidYen')} />
      <YenField {...textField('budgetYen')} />
      <Hint>{text.form.moneyHint}</Hint>
    </>
  );
}
