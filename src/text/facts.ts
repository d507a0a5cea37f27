/** A short piece of text that may not be known. */
export type Fact = string | null | undefined | false;

export const known = (facts: readonly Fact[]) =>
  facts.filter((fact): fact is string => Boolean(fact));

/** The known ones on one line. */
export const dotted = (facts: readonly Fact[]) => known(facts).join(' · ');
