import { YStack } from 'tamagui';

import { Card, DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { NegotiatingPosition } from '@/domain/brief/position';
import {
  BRIEF_SECTIONS,
  writeSections,
  type BriefSection,
  type OmissionReason,
} from '@/domain/brief/sections';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const SECTION_LABELS: Record<BriefSection, string> = {
  EFFECTIVE_RATE: 'Effective rate',
  BENCHMARK_GAP: 'Benchmark gap',
  SAVINGS: 'Routing and cap savings',
  REQUESTS: 'Requests',
};

/** For each reason, what to tell the owner and the link to the figure concerned. */
function useOmissions({ venue, statement }: NegotiatingPosition) {
  const venueId = venue.id;
  const navigation = useRootNavigation();
  const openStatement = () =>
    navigation.navigate('StatementEntry', { venueId, statementId: statement?.id });
  const openPayments = () => navigation.popTo('VenueDetail', { venueId, screen: 'Payments' });
  const openRouting = () => navigation.navigate('Routing', { venueId });
  const openVenue = () => navigation.navigate('VenueForm', { venueId });
  const omissions: Record<OmissionReason, { message: string; onPress?(): void }> = {
    NO_STATEMENT: { message: 'Needs a merchant statement', onPress: openStatement },
    NO_FEES: { message: 'Left out: your latest statement has no fees', onPress: openStatement },
    NO_BENCHMARK: { message: 'Needs a benchmark on your latest statement', onPress: openStatement },
    NOT_ABOVE_BENCHMARK: {
      message: 'Left out: it needs a benchmark below your rate',
      onPress: openStatement,
    },
    NO_PAYMENT_MIX: { message: 'Needs your payment mix', onPress: openPayments },
    NO_CARD_SALES: {
      message: 'Needs your card sales',
      onPress: venue.monthlyCardTurnoverCents === 0 ? openVenue : openPayments,
    },
    NO_MARGIN: { message: 'The cap saving needs your provider’s margin', onPress: openRouting },
    NO_DEBIT_RATES: {
      message: 'The routing saving needs your eftpos and debit rates',
      onPress: openPayments,
    },
    NO_SAVING: { message: 'Left out: your figures show no saving', onPress: openRouting },
    NO_REQUESTS: { message: 'Left out: your figures show nothing to ask for' },
  };
  return omissions;
}

interface SectionListProps {
  position: NegotiatingPosition;
  selectedSections: readonly BriefSection[];
  onToggle(section: BriefSection): void;
}

/** A switch for each section that the letter can use, and for the others what they need. */
export function SectionList({ position, selectedSections, onToggle }: SectionListProps) {
  const contents = writeSections(position);
  const omissions = useOmissions(position);

  function renderSection(section: BriefSection) {
    const content = contents[section];
    const label = SECTION_LABELS[section];
    if (content.text === null) {
      const { message, onPress } = omissions[content.omission];
      return <ListRow key={section} title={label} subtitle={message} onPress={onPress} />;
    }
    const isOn = selectedSections.includes(section);
    const { message, onPress } = content.omission ? omissions[content.omission] : {};
    return (
      <YStack key={section}>
        <SwitchRow
          label={label}
          hint={content.summary}
          isOn={isOn}
          onChange={() => onToggle(section)}
        />
        {isOn && onPress ? (
          <YStack paddingBottom="$md">
            <Notice action={{ label: 'Add', accessibilityLabel: `Add. ${message}`, onPress }}>
              {message}
            </Notice>
          </YStack>
        ) : null}
      </YStack>
    );
  }

  return (
    <Card gap="$none" paddingBottom="$xs">
      <Text role="heading" variant="header">
        What to tell your provider
      </Text>
      <DividedList>{BRIEF_SECTIONS.map(renderSection)}</DividedList>
    </Card>
  );
}
