import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading, Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { Importer } from './useImport';

interface Props {
  importer: Importer;
  /** Kept by the screen, so that it is still there after a preview is cancelled. */
  typed: string;
  onType: (typed: string) => void;
}

export function ImportCard({ importer, typed, onType }: Props) {
  const { importing, common } = useText();
  return (
    <Card>
      <Heading>{importing.title}</Heading>
      <Hint>{importing.hint}</Hint>
      <ButtonRow>
        <Button
          label={importing.openBackup}
          icon="folder-open-outline"
          look="secondary"
          onPress={importer.openFile}
        />
        <Button
          label={importing.paste}
          icon="content-paste"
          look="secondary"
          onPress={importer.paste}
        />
      </ButtonRow>
      <TextField
        label={importing.textBox}
        multiline
        autoCapitalize="none"
        text={typed}
        onChangeText={onType}
      />
      {typed.trim() !== '' && (
        <ButtonRow>
          <Button label={common.clear} look="secondary" onPress={() => onType('')} />
          <Button label={importing.check} onPress={() => importer.checkText(typed)} />
        </ButtonRow>
      )}
    </Card>
  );
}
