import { Notice } from '@/components/Notice';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

export function FirstUseDisclaimer() {
  const preferences = usePreferences().data;
  const updatePreferences = useUpdatePreferences();
  if (!preferences || preferences.hasSeenDisclaimer) return null;
  return (
    <Notice
      title="Tillmark is a planning tool."
      action={{
        label: 'Got it',
        onPress: () => updatePreferences.run({ hasSeenDisclaimer: true }),
      }}
    >
      It works from the figures you enter and is not legal, tax or financial advice.
    </Notice>
  );
}
