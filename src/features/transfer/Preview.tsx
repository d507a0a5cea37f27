import type { ImportMode } from '../../domain/transfer/planImport';
import type { ImportPreview } from '../../storage/importing';
import { useText } from '../../text/TextProvider';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Heading, Hint, Text } from '../../ui/Text';
import { SkippedCard } from './SkippedCard';

const MODES: ImportMode[] = ['merge', 'replace'];

interface Props {
  preview: ImportPreview;
  busy: boolean;
  onApply: (mode: ImportMode) => void;
  onCancel: () => void;
}

export function Preview({
  preview: { itemCount, skipped, plans, photos },
  busy,
  onApply,
  onCancel,
}: Props) {
  const { importing, common } = useText();
  const { photosMissing } = plans.merge;

  return (
    <Page>
      <Heading variant="title">{importing.summary(itemCount, photosMissing)}</Heading>
      {photosMissing > 0 && photos.size === 0 && <Hint>{importing.photosHint}</Hint>}
      {skipped.length > 0 && <SkippedCard skipped={skipped} />}

      {itemCount === 0 ? (
        <Notice tone="warning" message={importing.nothingUsable} />
      ) : (
        MODES.map((mode) => {
          const { added, updated, removed } = plans[mode];
          return (
            <Card key={mode}>
              <Text>{importing.modeHints[mode]}</Text>
              <Text variant="bodyStrong">
                {importing.effect(added.length, updated.length, removed.length)}
              </Text>
              <Button
                label={importing.modes[mode]}
                look={mode === 'merge' ? 'primary' : 'danger'}
                disabled={busy}
                onPress={() => onApply(mode)}
              />
            </Card>
          );
        })
      )}
      {!busy && <TextButton label={common.cancel} onPress={onCancel} />}
    </Page>
  );
}
