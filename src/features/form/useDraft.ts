import { useMemo, useState } from 'react';
import { draftChecker, type Draft, type TypedField } from '../../domain/item/draft';
import { differingFields, pickFields } from '../../domain/item/item';
import { MAX_YEARS_AHEAD } from '../../domain/item/limits';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import type { Dictionary } from '../../text/en';
import { useText } from '../../text/TextProvider';

type DraftProblem = keyof Dictionary['form']['problems'];

/** `start` is what changes are counted from, and `draft` what the fields hold at first. */
export function useDraft(
  { start, draft: first }: { start: Draft; draft: Draft },
  focus?: TypedField,
) {
  const text = useText();
  const { kindIds } = useCatalog();
  const currentYear = useCurrentYear();
  const [draft, setDraft] = useState(first);
  // Half-typed text is not an error, so errors wait for the first try at saving.
  const [errorsShown, setErrorsShown] = useState(false);

  // An item from a phone whose clock ran ahead must stay editable.
  const latestYear = Math.max(
    currentYear,
    start.purchaseYear ?? 0,
    start.mfgYear ?? 0,
    start.replacedYear ?? 0,
    (start.plannedYear ?? 0) - MAX_YEARS_AHEAD,
  );
  const check = useMemo(() => draftChecker(kindIds, latestYear), [kindIds, latestYear]);
  const { details, problems } = check(draft);

  const change = (changed: Partial<Draft>) => setDraft((current) => ({ ...current, ...changed }));

  function errorFor(problem: DraftProblem): string | undefined {
    return errorsShown && problems.includes(problem) ? text.form.problems[problem] : undefined;
  }

  /** The props that tie a TextField to one field of the draft. */
  const textField = (field: TypedField) => ({
    label: text.fields[field],
    text: draft[field],
    error: errorFor(field),
    autoFocus: field === focus,
    onChangeText: (typed: string) => change({ [field]: typed }),
  });

  return {
    draft,
    details,
    problems,
    focus,
    isChanged: differingFields(start, draft).length > 0,
    /** Only what the user changed, so that saving leaves alone whatever changed elsewhere. */
    changes: () => pickFields(details, differingFields(check(start).details, details)),
    change,
    errorFor,
    textField,
    showErrors: () => setErrorsShown(true),
  };
}

export type Form = ReturnType<typeof useDraft>;
