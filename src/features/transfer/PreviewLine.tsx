import { StyleSheet } from 'react-native';
import type { ImportMode } from '../../domain/transfer/planImport';
import { dotted } from '../../text/facts';
import { grouped, yen } from '../../text/numbers';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DifferenceCard } from './DifferenceCard';
import type { PreviewRow } from './previewRows';

interface Props {
  row: PreviewRow;
  mode: ImportMode;
  onPickOtherSide: (id: string) => void;
}

export function PreviewLine({ row, mode, onPickOtherSide }: Props) {
  const { importing, common } = useText();
  const wording = useWording();
  const amount = (value: number | null) => (value === null ? importing.empty : yen(value));

  switch (row.type) {
    case 'section':
      return (
        <SectionTitle>
          {common.labelled(importing.sections[row.section], grouped(row.count))}
        </SectionTitle>
      );
    case 'difference':
      return (
        <DifferenceCard
          difference={row.difference}
          mode={mode}
          onPickOtherSide={() => onPickOtherSide(row.difference.own.id)}
        />
      );
    case 'item':
      return (
        <Named
          title={wording.title(row.item)}
          facts={wording.facts(row.item, wording.firstYear(row.item), row.item.place)}
        />
      );
    case 'saving':
      return (
        <Named
          title={wording.place(row.change.place)}
          facts={[`${amount(row.change.beforeYen)} → ${amount(row.change.afterYen)}`]}
        />
      );
  }
}

function Named({ title, facts }: { title: string; facts: string[] }) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      <Hint>{dotted(facts)}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.s, marginBottom: space.s },
});
