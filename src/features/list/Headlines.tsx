import { router } from 'expo-router';
import { useMemo } from 'react';
import { totalOf } from '../../domain/plan/amount';
import { dueIn, isUndated } from '../../domain/plan/budget';
import { useCurrentYear } from '../../services/Clock';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useChecksDue } from '../checks/useChecksDue';
import { useItemsAtPlace } from '../filter/FilterProvider';
import { openPlanPart } from '../navigation';

/** What this year asks for: replacements, and any checks that are due. */
export function Headlines() {
  const { list, checks } = useText();
  const wording = useWording();
  const currentYear = useCurrentYear();
  const items = useItemsAtPlace();
  const { count, countElsewhere, flagged } = useChecksDue();
  const due = useMemo(() => dueIn(currentYear, items), [currentYear, items]);
  const undatedCount = items.filter(isUndated).length;

  return (
    <RowsCard ground="tint">
      <Row
        tone="answer"
        icon="calendar-clock"
        label={list.thisYear(due.length)}
        aside={totalOf(due) > 0 ? wording.total(due) : null}
        // "Nothing" alone would mislead a shop, whose machines seldom have a date.
        detail={due.length === 0 && undatedCount > 0 ? list.undated(undatedCount) : null}
        onPress={() => (due.length > 0 ? openPlanPart(currentYear) : router.navigate('/plan'))}
      />
      {count + countElsewhere > 0 && (
        <Row
          tone={flagged.length > 0 ? 'alarm' : 'answer'}
          icon="shield-alert-outline"
          label={list.checksDue(count)}
          detail={dotted([
            flagged.length > 0 && list.flagged(flagged.length),
            countElsewhere > 0 && checks.elsewhere(countElsewhere),
          ])}
          onPress={() => router.navigate('/checks')}
        />
      )}
    </RowsCard>
  );
}
