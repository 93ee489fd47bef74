import { ListCard } from '@/components/Card';
import { DISCLAIMER_TEXT } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { PageHeader, Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionHeader } from '@/components/SectionHeader';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { version } from '../../../package.json';
import { DefaultRoundingCard } from './DefaultRoundingCard';
import { DeleteAllDataRow } from './DeleteAllDataRow';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <PageHeader title="Settings" />
      <ScreenBody isUnderTabBar>
        <DefaultRoundingCard />
        <ListCard>
          <ListRow
            icon="percent"
            title="Interchange caps"
            subtitle="The limits on fees between banks"
            onPress={() => navigation.navigate('CapTable')}
          />
        </ListCard>

        <SectionHeader title="Your data" />
        <ListCard>
          <ListRow
            icon="lock-outline"
            title="Stored on this phone"
            subtitle="Your venues, menus, photos, statements, plans and briefs. No account, ads or analytics."
          />
          <DeleteAllDataRow />
        </ListCard>

        <SectionHeader title="What can leave this phone" />
        <ListCard>
          <ListRow
            icon="ios-share"
            title="What you share"
            subtitle="Exports and briefs go only to the app that you pick when you share them."
          />
          <ListRow
            icon="auto-fix-high"
            title="A brief you polish"
            subtitle="On supported iPhones, its text and figures go to Apple’s Private Cloud Compute. You’re asked every time, and photos are never sent."
          />
          <ListRow
            icon="cloud-queue"
            title="Your phone’s backups"
            subtitle="iCloud or Android backups can include your data and photos, so a new phone keeps them."
          />
        </ListCard>

        <SectionHeader title="About" />
        <ListCard>
          <ListRow icon="info-outline" title="Disclaimer" subtitle={DISCLAIMER_TEXT} />
          <ListRow icon="sell" title="Tillmark" subtitle={`Version ${version}`} />
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}
