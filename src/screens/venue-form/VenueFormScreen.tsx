import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { insertVenue, updateVenue } from '@/database/venue.repository';
import type { Venue, VenueDetails } from '@/domain/venue';
import { VenueForm } from '@/forms/venue/venue.form';
import { toVenueDetails, toVenueFormValues } from '@/forms/venue/venue.mapping';
import { venueSchema } from '@/forms/venue/venue.schema';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useVenue } from '@/hooks/useVenue';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { DeleteVenueButton } from './DeleteVenueButton';

function VenueEditor({ venue }: { venue: Venue | null }) {
  const navigation = useRootNavigation();
  const form = useForm({
    resolver: yupResolver(venueSchema),
    defaultValues: toVenueFormValues(venue),
  });
  const { discardDialog, leaveWithoutAsking } = useUnsavedChangesGuard(form.formState.isDirty);

  const saveVenue = useDatabaseWrite(
    async (transaction, details: VenueDetails) => {
      if (!venue) return insertVenue(transaction, details);
      await updateVenue(transaction, venue.id, details);
      return venue.id;
    },
    {
      errorMessage: 'The venue could not be saved. What you typed is still here.',
      onSuccess: (venueId) =>
        leaveWithoutAsking(() =>
          venue ? navigation.goBack() : navigation.replace('VenueDetail', { venueId }),
        ),
    },
  );

  return (
    <Screen>
      <ScreenHeader title={venue ? 'Edit venue' : 'New venue'} />
      <ScreenBody>
        <VenueForm form={form} />
        {venue ? (
          <DeleteVenueButton
            venue={venue}
            onDeleted={() => leaveWithoutAsking(navigation.popToTop)}
          />
        ) : null}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Save venue"
          isBusy={saveVenue.isRunning}
          onPress={form.handleSubmit((values) => saveVenue.run(toVenueDetails(values)))}
        />
      </ScreenFooter>
      {discardDialog}
    </Screen>
  );
}

function ExistingVenueEditor({ venueId }: { venueId: string }) {
  return (
    <QueryScreen title="Edit venue" query={useVenue(venueId)}>
      {(venue) => <VenueEditor venue={venue} />}
    </QueryScreen>
  );
}

export function VenueFormScreen({ route }: RouteProps<'VenueForm'>) {
  const { venueId } = route.params;
  return venueId ? <ExistingVenueEditor venueId={venueId} /> : <VenueEditor venue={null} />;
}
