import { Card } from '../../components/Card/Card';
import { StackHeader } from '../../components/Header/StackHeader';
import { LegalLinks } from '../../components/LegalLinks/LegalLinks';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useServices } from '../../hooks/useServices';

const getSections = (modelProviderName: string) => ({
  'What leaves your phone': `Each screenshot that you pick, or that auto-sync finds, goes to Snapsprig's relay, which passes it to ${modelProviderName} to be read by an AI model. It is sent with the time it was taken, your language and whether you have Pro. It carries no photo metadata and no identifier.`,
  'What the relay keeps':
    'Nothing. It returns the result, and neither stores nor logs your images or their text.',
  'What stays on your phone':
    'Summaries, events, tasks, thumbnails and settings. They are left out of cloud backups. Events and reminders that you add, with the summary in their notes, sync wherever your calendar does.',
  'What Snapsprig collects':
    'No data about you. There is no account, no analytics and no advertising.',
  'Deleting your data':
    'Delete all data, in Settings, erases everything except your plan and the number of free extractions that you have used.',
});

export function PrivacyScreen() {
  const { modelProviderName } = useServices().legalInfo;
  return (
    <Screen isScrollable header={<StackHeader title="Privacy" />}>
      {Object.entries(getSections(modelProviderName)).map(([title, text]) => (
        <Card key={title} gap={4}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text color="secondaryText">{text}</Text>
        </Card>
      ))}
      <LegalLinks />
    </Screen>
  );
}
