import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { draftChecker, type Draft, type TypedField } from '../../domain/item/draft';
import { useCatalog, useCurrentYear } from '../../storage/InventoryProvider';
import type { Dictionary } from '../../text/en';
import { useText } from '../../text/TextProvider';

export function useDraft(start: Draft, focus: TypedField | undefined) {
  const text = useText();
  const { kindIds } = useCatalog();
  const currentYear = useCurrentYear();
  const [draft, setDraft] = useState(start);
  // Half-typed text is not an error, so errors wait for the first try at saving.
  const [errorsShown, setErrorsShown] = useState(false);

  // An item from a phone whose clock ran ahead must stay editable.
  const latestYear = Math.max(
    currentYear,
    start.purchaseYear ?? 0,
    start.mfgYear ?? 0,
    start.replacedYear ?? 0,
  );
  const check = useMemo(() => draftChecker(kindIds, latestYear), [kindIds, latestYear]);
  const { details, problems } = check(draft);

  const change = (changed: Partial<Draft>) => setDraft((current) => ({ ...current, ...changed }));

  function errorFor(problem: keyof Dictionary['form']['problems']): string | undefined {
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
    isChanged: !shallow(draft, start),
    change,
    errorFor,
    textField,
    showErrors: () => setErrorsShown(true),
  };
}

export type Form = ReturnType<typeof useDraft>;
