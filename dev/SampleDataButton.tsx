import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { listVenueSummaries } from '@/database/venue.repository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { space } from '@/theme/tokens';
import { getPreviewSetting } from './preview-settings';
import { insertSampleSet } from './samples/sample-sets';

export function SampleDataButton() {
  const insets = useSafeAreaInsets();
  const venues = useDatabaseQuery(['venueSummaries'], listVenueSummaries).data;
  const loadSamples = useDatabaseWrite(
    (transaction) => insertSampleSet(transaction, getPreviewSetting('samples')),
    { errorMessage: (error) => `The samples did not load: ${String(error)}` },
  );
  if (venues?.length !== 0) return null;
  return (
    <View position="absolute" right="$lg" top={insets.top + space.xl}>
      <Button
        label="Load sample venues"
        variant="tonal"
        size="small"
        isBusy={loadSamples.isRunning}
        onPress={loadSamples.run}
      />
    </View>
  );
}
