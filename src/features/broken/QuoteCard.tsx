import { useState } from 'react';
import { checkYen } from '../../domain/item/draft';
import { amountOf, isPricePaid } from '../../domain/plan/amount';
import { weighQuote } from '../../domain/plan/repair';
import type { Timed } from '../../domain/timing/timing';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { Card } from '../../ui/Card';
import { Heading, Hint, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { YenField } from '../../ui/YenField';
import { BudgetField } from '../plan/BudgetField';

interface Props {
  timed: Timed;
  quote: string;
  onChangeQuote: (typed: string) => void;
}

/** Does the arithmetic on a repair quote, and leaves the verdict to the user. */
export function QuoteCard({ timed, quote, onChangeQuote }: Props) {
  const { broken, form } = useText();
  const [typing, setTyping] = useState(false);
  const [budgetYen, setBudgetYen] = useState(timed.item.budgetYen);
  const checked = checkYen(quote);

  return (
    <Card>
      <Heading variant="bodyStrong">{broken.question}</Heading>
      <YenField
        label={broken.quote}
        text={quote}
        error={checked.isValid || typing ? null : form.badYen}
        onChangeText={onChangeQuote}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      {checked.yen !== null && (
        <Worth timed={{ ...timed, item: { ...timed.item, budgetYen } }} quoteYen={checked.yen} />
      )}
      {quote !== '' && (
        <BudgetField item={timed.item} label={broken.newOneCosts} onType={setBudgetYen} />
      )}
    </Card>
  );
}

function Worth({ timed: { item, use }, quoteYen }: { timed: Timed; quoteYen: number }) {
  const { broken } = useText();
  const amountYen = amountOf(item) ?? 0;
  const worth = weighQuote(quoteYen, amountYen, use?.figure.years ?? null);
  if (worth === null) return <Text>{broken.needsAmount}</Text>;

  const basis = isPricePaid(item)
    ? broken.pricePaid(yen(amountYen))
    : broken.newOne(yen(amountYen));
  const [lead, figure] =
    'months' in worth
      ? [broken.paysForItself, broken.months(worth.months)]
      : [broken.shareOf(basis), `${worth.percent}%`];
  return (
    <>
      <Card ground="tint" accessible style={layout.tightStack}>
        <Text>{lead}</Text>
        <Text variant="title">{figure}</Text>
      </Card>
      {'months' in worth && (
        <Hint>{broken.yearlyCost(basis, worth.years, yen(worth.yearlyYen))}</Hint>
      )}
    </>
  );
}
