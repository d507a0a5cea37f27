import { router } from 'expo-router';
import { useMemo } from 'react';
import { totalOf } from '../../domain/plan/amount';
import { dueIn } from '../../domain/plan/budget';
import { useCurrentYear } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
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
  const wording = useWording();
  const due = useMemo(() => dueIn(currentYear, items), [currentYear, items]);
  const count = due.length;

  return (
    <RowsCard ground="tint">
      <Row
        tone="answer"
        icon="calendar-clock"
        label={list.thisYear(count)}
        aside={totalOf(due) > 0 ? wording.total(due) : null}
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
