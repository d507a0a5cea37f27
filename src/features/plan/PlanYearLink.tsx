import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Timed } from '../../domain/timing/timing';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Link } from '../../ui/Link';
import { PlanYearSheet } from './PlanYearSheet';

/** Says when an item is next replaced, and opens the choice of another year. */
export function PlanYearLink({ timed, brief = false }: { timed: Timed; brief?: boolean }) {
  const { plan, common } = useText();
  const wording = useWording();
  const [planning, setPlanning] = useState(false);
  const when = wording.next(timed);
  const briefly = timed.next ? plan.brief[timed.next.reason](timed.next.year) : when;
  return (
    <>
      <Link
        icon="calendar-edit"
        label={
          brief
            ? briefly
            : dotted([when, timed.item.plannedYear === null ? plan.planAYear : plan.change])
        }
        spoken={common.sentence([plan.planAYear, wording.title(timed.item), when])}
        onPress={() => {
          // Leaving an amount's field saves it, so the sheet counts what was just typed.
          Keyboard.dismiss();
          setPlanning(true);
        }}
      />
      {planning && <PlanYearSheet timed={timed} onClose={() => setPlanning(false)} />}
    </>
  );
}
