import { useState } from 'react';
import type { SkippedItem } from '../../domain/transfer/parseExport';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading, Text } from '../../ui/Text';

const SHOWN_AT_ONCE = 10;

export function SkippedCard({ skipped }: { skipped: SkippedItem[] }) {
  const text = useText();
  const { importing } = text;
  const catalog = useCatalog();
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);

  function nameOf({ name, kindId }: SkippedItem): string {
    if (name !== null) return name;
    if (kindId === null) return importing.unnamed;
    return catalog.kindIds.has(kindId) ? text.catalog.kind(catalog.kind(kindId)) : kindId;
  }

  function reasonFor({ problem }: SkippedItem): string {
    if (problem === 'kindId') return importing.unknownKind;
    if (problem === 'years') return importing.noYear;
    if (problem === 'notAnItem') return importing.notAnItem;
    return importing.invalidField(text.fields[problem]);
  }

  return (
    <Card>
      <Heading color="soon">{importing.skipped(skipped.length)}</Heading>
      {skipped.slice(0, shownCount).map((item, index) => (
        <Text key={index} variant="detail">
          {nameOf(item)}: {reasonFor(item)}
        </Text>
      ))}
      {skipped.length > shownCount && (
        <TextButton
          label={text.common.showMore}
          onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)}
        />
      )}
    </Card>
  );
}
