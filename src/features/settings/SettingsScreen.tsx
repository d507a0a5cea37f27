import { router } from 'expo-router';
import { Platform } from 'react-native';
import { checkSources } from '../../catalog/checks';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card, RowsCard } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { TabScreen } from '../../ui/Screen';
import { Heading, LargeTitle, Text } from '../../ui/Text';
import { ReminderCard } from '../reminder/ReminderCard';

export function SettingsScreen() {
  const { settings, transfer, history, checks } = useText();
  const { sources, version } = useCatalog();
  const privacyOnThisPhone =
    Platform.OS === 'android' ? settings.privacyAndroid : settings.privacyIos;

  return (
    <TabScreen>
      <Page>
        <LargeTitle>{settings.title}</LargeTitle>
        <RowsCard>
          <Row
            icon="cellphone-arrow-down"
            label={transfer.title}
            detail={transfer.summary}
            onPress={() => router.navigate('/transfer')}
          />
          <Row
            icon="shield-alert-outline"
            label={checks.title}
            onPress={() => router.navigate('/checks')}
          />
          <Row icon="history" label={history.title} onPress={() => router.navigate('/history')} />
          <Row
            icon="book-open-outline"
            label={settings.sources}
            detail={settings.sourcesSummary(sources.length + checkSources.length, version)}
            onPress={() => router.navigate('/sources')}
          />
        </RowsCard>
        <ReminderCard />
        <Explanation title={settings.partsTitle} paragraphs={[settings.partsBody]} />
        <Explanation
          title={settings.disclaimerTitle}
          paragraphs={[settings.disclaimer, settings.disclaimerMore]}
        />
        <Explanation
          title={settings.privacyTitle}
          paragraphs={[...settings.privacy, privacyOnThisPhone]}
        />
      </Page>
    </TabScreen>
  );
}

function Explanation({ title, paragraphs }: { title: string; paragraphs: string[] }) {
  return (
    <Card>
      <Heading>{title}</Heading>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}
