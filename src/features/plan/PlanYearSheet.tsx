import { useMemo, useState } from 'react';
import { noonOf } from '../../domain/days';
import { MAX_YEARS_AHEAD } from '../../domain/item/limits';
import { ALL_PLACES, isAt } from '../../domain/item/places';
import { amountOf } from '../../domain/plan/amount';
import { whatIfPlanned } from '../../domain/plan/budget';
import { savingFor } from '../../domain/plan/savings';
import { atPlace } from '../../domain/search/filters';
import type { Timed } from '../../domain/timing/timing';
import { yearsBetween } from '../../domain/years';
import { useCurrentYear, useToday } from '../../services/Clock';
import { useInventory, useItemsInUse, useSavings } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { TextButton } from '../../ui/Button';
import { RowsCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Heading, Hint } from '../../ui/Text';
import { useTask } from '../../ui/useTask';
import { useChosenPlace } from '../filter/FilterProvider';

const YEARS_OFFERED = 10;

/** One tap plans a year. Each choice shows the monthly amount that it would lead to. */
export function PlanYearSheet({ timed, onClose }: { timed: Timed; onClose: () => void }) {
  const { plan, common } = useText();
  const wording = useWording();
  const inventory = useInventory();
  const currentYear = useCurrentYear();
  const task = useTask();
  const { place, monthlyIf } = useWhatIf(timed);
  const [lastOffered, setLastOffered] = useState(currentYear + YEARS_OFFERED - 1);

  const { item, use, parts } = timed;
  const latest = currentYear + MAX_YEARS_AHEAD;
  const [typicalYear, partsYear] = [use, parts].map(
    (bar) => bar && Math.max(currentYear, bar.endYear),
  );
  const notable = [typicalYear, partsYear, item.plannedYear];
  const years = yearsBetween(currentYear, latest).filter(
    (year) => year <= lastOffered || notable.includes(year),
  );

  const choose = (plannedYear: number | null) =>
    task.run(common.saveFailed, async () => {
      await inventory.update(item.id, { plannedYear });
      onClose();
    });

  return (
    <Sheet title={plan.planAYear} onClose={onClose}>
      <Page>
        <Heading variant="title">{wording.title(item)}</Heading>
        <Hint>{monthlyIf ? plan.whatIfHint(wording.place(place)) : plan.whatIfNeedsAmount}</Hint>
        <RowsCard>
          {item.plannedYear !== null && (
            <Row
              icon="calendar-remove-outline"
              label={plan.clearPlan}
              detail={monthlyIf?.(null)}
              onPress={() => choose(null)}
            />
          )}
          {years.map((year) => (
            <Row
              key={year}
              tone="answer"
              label={common.year(year)}
              aside={monthlyIf?.(year)}
              detail={dotted([
                year === item.plannedYear && plan.asPlanned,
                year === typicalYear && use && plan.typicalYear(wording.end(use, 'use')),
                year === partsYear && parts && plan.partsEnd(wording.end(parts, 'parts')),
              ])}
              onPress={() => choose(year)}
            />
          ))}
        </RowsCard>
        {lastOffered < latest && (
          <TextButton label={plan.laterYears} onPress={() => setLastOffered(latest)} />
        )}
      </Page>
      {task.failure && (
        <Footer>
          <Notice message={task.failure} />
        </Footer>
      )}
    </Sheet>
  );
}

/** `monthlyIf` is null for an item with no amount, whose year changes nothing. */
function useWhatIf(timed: Timed) {
  const { plan } = useText();
  const items = useItemsInUse();
  const today = useToday();
  const chosenPlace = useChosenPlace();
  const place = isAt(chosenPlace)(timed.item) ? chosenPlace : ALL_PLACES;
  const savedYen = savingFor(useSavings(), place)?.yen ?? 0;
  const paymentsIf = useMemo(
    () => whatIfPlanned(timed, atPlace(items, place), savedYen, noonOf(today)),
    [timed, items, place, savedYen, today],
  );

  const monthlyIf = (year: number | null) => plan.aMonth(yen(paymentsIf(year).monthlyYen));
  return { place, monthlyIf: amountOf(timed.item) === null ? null : monthlyIf };
}
