import { Stack } from 'expo-router';
import { checks, checkSources, type CheckSource } from '../../catalog/checks';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Card, RowsCard } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { WebRow } from '../web/WebRow';
import { SourceLink } from './SourceLink';

export function SourcesScreen() {
  const text = useText();
  const wording = useWording();
  const { sources } = useCatalog();
  return (
    <Screen>
      <Stack.Screen options={{ title: text.settings.sources }} />
      <Page>
        <Hint>{text.settings.sourcesHint}</Hint>
        {sources.map((source) => (
          <Card key={source.id} style={layout.tightStack}>
            <Heading variant="bodyStrong">{source.title}</Heading>
            <SourceLink source={source} label={wording.sourceLabel(source)} />
          </Card>
        ))}
        <SectionTitle>{text.settings.checkSources}</SectionTitle>
        <Hint>{text.settings.checkSourcesHint}</Hint>
        <RowsCard>
          {checkSources.map((source) => (
            <CheckSourceRow key={source.id} source={source} />
          ))}
        </RowsCard>
      </Page>
    </Screen>
  );
}

function CheckSourceRow({ source }: { source: CheckSource }) {
  const text = useText();
  const catalog = useCatalog();
  const kinds = checks
    .filter((check) => check.source === source)
    .flatMap(({ kindIds }) => kindIds.map((kindId) => text.catalog.kind(catalog.kind(kindId))));
  return (
    <WebRow
      label={text.catalog.publisher(source)}
      detail={text.common.sentence(kinds)}
      url={source.url}
    />
  );
}
