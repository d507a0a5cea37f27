import { Stack } from 'expo-router';
import type { Source } from '../../catalog/types';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card, Divider } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { SourceLink } from '../item/SourceLink';
import { useOpenPage } from '../item/useOpenPage';

export function SourcesScreen() {
  const { settings } = useText();
  const { sources } = useCatalog();
  return (
    <Screen>
      <Stack.Screen options={{ title: settings.sources }} />
      <Page>
        <Hint>{settings.sourcesHint}</Hint>
        {sources.map((source) => (
          <SourceCard key={source.id} source={source} />
        ))}
      </Page>
    </Screen>
  );
}

function SourceCard({ source }: { source: Source }) {
  const text = useText();
  const openPage = useOpenPage();
  const { title, url, reportedAt } = source;
  return (
    <Card style={layout.tightStack}>
      <Heading variant="bodyStrong">{title}</Heading>
      <SourceLink source={source} />
      {url !== null && reportedAt !== null && (
        <>
          <Divider />
          <Row external label={text.source.openReport} onPress={() => openPage(reportedAt)} />
        </>
      )}
    </Card>
  );
}
