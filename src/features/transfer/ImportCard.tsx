import { useState } from 'react';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading, Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { useImport } from './useImport';

export function ImportCard({ importer }: { importer: ReturnType<typeof useImport> }) {
  const { importing, common } = useText();
  const [typed, setTyped] = useState('');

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
        onChangeText={setTyped}
      />
      {typed !== '' && (
        <ButtonRow>
          <Button label={common.clear} look="secondary" onPress={() => setTyped('')} />
          <Button label={importing.check} onPress={() => importer.checkText(typed)} />
        </ButtonRow>
      )}
    </Card>
  );
}
