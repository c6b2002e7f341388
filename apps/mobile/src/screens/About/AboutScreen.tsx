import { ScrollView, StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';

const CREDITS = [
  {
    label: '© OpenStreetMap contributors',
    hint: 'Pubs, places and walking routes, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    label: 'Google Maps',
    hint: 'The map view',
    url: 'https://www.google.com/help/terms_maps/',
  },
  {
    label: 'Valhalla',
    hint: 'Route finding, under the MIT Licence',
    url: 'https://github.com/valhalla/valhalla',
  },
  {
    label: 'Font Awesome Free',
    hint: 'Icons, under CC BY 4.0',
    url: 'https://fontawesome.com/license/free',
  },
  {
    label: 'Inter',
    hint: 'The typeface, under the SIL Open Font Licence',
    url: 'https://rsms.me/inter/',
  },
];

export function AboutScreen() {
  const { appVersion, http } = useServices();
  return (
    <StackScreen title="About">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <AppIcon size={80} />
          <AppText variant="pageTitle" style={styles.name}>
            Ginnel
          </AppText>
          <AppText color="textMuted" align="center">
            A northern word for the alley that leads to the pub.
          </AppText>
        </View>
        <RowGroup>
          <ListRow label="Version" value={appVersion} />
          <LinkRow label="Privacy policy" url={`${http.apiUrl}/privacy`} />
        </RowGroup>
        <RowGroup title="Credits">
          {CREDITS.map(credit => (
            <LinkRow key={credit.url} {...credit} />
          ))}
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.section,
    marginBottom: spacing.md,
  },
  name: { marginTop: spacing.sm },
});
