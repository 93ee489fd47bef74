import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SelectField } from '@/components/SelectField';
import { getRoundingRuleLabel, ROUNDING_RULES } from '@/domain/pricing/rounding';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

// The default applies to every venue, so its labels use the app's default currency.
const ROUNDING_OPTIONS = ROUNDING_RULES.map((rule) => ({
  value: rule,
  label: getRoundingRuleLabel(rule, 'AUD'),
}));

export function DefaultRoundingCard() {
  const { data: preferences, isError, refetch } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  if (isError) {
    return (
      <Notice tone="danger" icon="error-outline" action={{ label: 'Retry', onPress: refetch }}>
        Your default rounding didn’t load.
      </Notice>
    );
  }
  if (!preferences) return null;
  return (
    <Card>
      <SelectField
        label="Default rounding"
        hint="Each new plan starts with this rounding."
        options={ROUNDING_OPTIONS}
        value={preferences.defaultRoundingRule}
        onChange={(defaultRoundingRule) => updatePreferences.run({ defaultRoundingRule })}
      />
    </Card>
  );
}
