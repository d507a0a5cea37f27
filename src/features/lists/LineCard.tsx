import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstYearOfUse, type ItemDetails } from '../../domain/item/item';
import { SEVERAL_UNITS } from '../../domain/lists/readFacts';
import { dotted, known } from '../../text/facts';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { Link } from '../../ui/Link';
import { Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AgeChoice } from '../pickers/AgeChoice';
import { KindSheet } from '../pickers/KindPicker';
import { CorrectionSheet } from './CorrectionSheet';
import { hasKind, type LineDetails, type ReviewLine } from './reviewLines';

interface Props {
  line: ReviewLine;
  onChange: (line: ReviewLine) => void;
  onRepeat: () => void;
}

/** What was read from one line, above the line itself. Whatever it lacks is asked right here. */
export function LineCard({ line, onChange, onRepeat }: Props) {
  const { lists, several, common, form } = useText();
  const wording = useWording();
  const [sheet, setSheet] = useState<'kind' | 'correction' | null>(null);
  const closeSheet = () => setSheet(null);
  const { details, ticked, leftOut } = line;
  // The question stays once it is answered, so that a slip can be put right.
  const [asksAge] = useState(firstYearOfUse(details) === null);

  const title = hasKind(details) ? wording.fullTitle(details) : null;
  const facts = useLineFacts(details);
  const remark = leftOut ? lists.reasons[leftOut] : line.sharesKind && lists.sharesKind;
  const correct = (changed: Partial<ItemDetails>) =>
    onChange({ ...line, ticked: true, details: { ...details, ...changed } });

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Checkbox
          label={title ?? line.text}
          ticked={ticked}
          onChange={(next) => onChange({ ...line, ticked: next })}
        />
        <Touchable
          label={common.sentence([lists.correct, title, ...facts, remark, line.text])}
          onPress={() => setSheet(hasKind(details) ? 'correction' : 'kind')}
          style={[layout.tightRow, layout.fill]}
        >
          <View style={layout.fill}>
            {title && <Text variant="bodyStrong">{title}</Text>}
            {ticked && facts.length > 0 && <Text variant="detail">{dotted(facts)}</Text>}
            {remark && <Text variant={leftOut ? 'detailStrong' : 'detail'}>{remark}</Text>}
            <Hint numberOfLines={4}>{line.text}</Hint>
          </View>
          <Icon name="chevron-right" size={20} color="muted" />
        </Touchable>
      </View>

      {ticked && !hasKind(details) && (
        <Button label={form.chooseKind} look="secondary" onPress={() => setSheet('kind')} />
      )}
      {ticked && asksAge && (
        <>
          <Text variant="detailStrong" color="soon">
            {several.howOld}
          </Text>
          <AgeChoice subject={title ?? line.text} age={details} onChange={correct} />
        </>
      )}

      {ticked && SEVERAL_UNITS.test(line.text.normalize('NFKC')) && (
        <Link icon="plus" label={several.oneMore} onPress={onRepeat} />
      )}

      {sheet === 'kind' && (
        <KindSheet
          onPick={({ kindId, name }) => correct({ kindId, name: details.name ?? name ?? null })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'correction' && hasKind(details) && (
        <CorrectionSheet
          original={line.text}
          details={details}
          onDone={correct}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

function useLineFacts(details: LineDetails): string[] {
  const { plan, history, lists, warranty, dates } = useText();
  const wording = useWording();
  const { model, place, pricePaidYen, budgetYen, plannedYear, replacedYear, warrantyEnd } = details;
  return known([
    wording.maker(details),
    model,
    place,
    ...wording.bothYears(details),
    pricePaidYen !== null && yen(pricePaidYen),
    budgetYen !== null && lists.budget(yen(budgetYen)),
    plannedYear !== null && plan.next.planned(plannedYear),
    replacedYear !== null && history.replacedIn(replacedYear),
    warrantyEnd && `${warranty.title} ${warranty.until(dates.day(warrantyEnd))}`,
  ]);
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.s, marginBottom: space.s },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
});
