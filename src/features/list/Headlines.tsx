import { router } from 'expo-router';
import { useMemo } from 'react';
import { totalOf } from '../../domain/plan/amount';
import { dueIn } from '../../domain/plan/budget';
import { useCurrentYear } from '../../services/Clock';
import { yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useChecksDue } from '../checks/useChecksDue';
import { useItemsAtPlace } from '../filter/FilterProvider';
import { openPlanPart } from '../navigation';

/** What this year asks for: replacements, and any checks that are due. */
export function Headlines() {
  const { list } = useText();
  const currentYear = useCurrentYear();
  const items = useItemsAtPlace();
  const checksCount = useChecksDue().count;
  const { count, totalYen } = useMemo(() => {
    const due = dueIn(currentYear, items);
    return { count: due.length, totalYen: totalOf(due) };
  }, [currentYear, items]);

  return (
    <RowsCard ground="tint">
      <Row
        tone="answer"
        icon="calendar-clock"
        label={list.thisYear(count)}
        aside={totalYen > 0 ? yen(totalYen) : null}
        onPress={() => (count > 0 ? openPlanPart(currentYear) : router.navigate('/plan'))}
      />
      {checksCount > 0 && (
        <Row
          tone="answer"
          icon="shield-alert-outline"
          label={list.checksDue(checksCount)}
          onPress={() => router.navigate('/checks')}
        />
      )}
    </RowsCard>
  );
}
