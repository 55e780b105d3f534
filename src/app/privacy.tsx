import { Card } from '@/components/ui/Card';
import { NavBar } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Eyebrow, Text } from '@/components/ui/Text';

const POLICY = {
  'No data collected':
    'Per500 has no account, server, ads, analytics or crash reporting. The developer receives nothing from the app.',
  'Your log':
    "It is stored on this phone and in the phone's own backup. It leaves only when you export it, share a piece or turn on sync.",
  Health:
    'When you turn it on, Per500 writes the time and distance of each new piece as a rowing workout, and updates or removes it with the piece. It never reads health data.',
  Sync: 'When you turn it on, your pieces, goals and profile, with any heart rate and weight, are kept in your own iCloud or Google account.',
  Purchase: 'Apple or Google takes the payment. Per500 learns only whether Pro is owned.',
};

/** Health Connect opens this screen when the rower asks why the app wants its permissions. */
export default function PrivacyRoute() {
  return (
    <Screen testID="privacy">
      <NavBar title="Privacy" />
      <ScreenScroll tabIndex={0}>
        {Object.entries(POLICY).map(([title, text]) => (
          <Card key={title}>
            <Eyebrow heading={2}>{title}</Eyebrow>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
