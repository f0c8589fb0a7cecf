import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const PRIVACY =
  'No user data is collected: there is no account, advertising or analytics. Your photos stay on ' +
  'this device unless you share them. With backup on, your presets go to your own iCloud.';

export function AboutSection(): ReactElement {
  const { appVersion } = useApp().services.device;
  return (
    <Section title="About" footnote="Bought once. No subscription and no in-app purchases.">
      <ListRow label="Version" trailing={<Text tone="muted">{appVersion}</Text>} />
      <ListRow label="Privacy" detail={PRIVACY} />
      <ListRow label="Photo credits" leadsOn onPress={() => router.navigate('/credits')} />
      <ListRow label="Licenses" leadsOn onPress={() => router.navigate('/licenses')} />
    </Section>
  );
}
