import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDecimalRate, parsePercent } from '@/domain/percent';
import type { RoutingSettings } from '@/domain/venue';
import type { Action } from '@/hooks/useAction';
import { FormPercentField } from '../fields';
import { parseValidated } from '../rules';
import { dualNetworkShareSchema, marginSchema } from './routing.schema';

interface SettingSheetProps {
  settings: RoutingSettings;
  saveSettings: Action<Partial<RoutingSettings>>;
  onClose(): void;
}

interface PercentSheetProps extends SettingSheetProps {
  title: string;
  explanation: string;
  label: string;
  hint: string;
  schema: ObjectSchema<{ percent: string }>;
  initialText: string;
  toChanges(text: string): Partial<RoutingSettings>;
}

function PercentSheet(props: PercentSheetProps) {
  const { saveSettings, toChanges } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(props.schema),
    defaultValues: { percent: props.initialText },
  });
  const handleSave = handleSubmit(({ percent }) => saveSettings.run(toChanges(percent)));
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save" isBusy={saveSettings.isRunning} onPress={handleSave} />}
    >
      <Text color="$textMuted">{props.explanation}</Text>
      <FormPercentField
        control={control}
        name="percent"
        label={props.label}
        hint={props.hint}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
}

export function MarginSheet(props: SettingSheetProps) {
  const { acquirerMarginPct } = props.settings;
  return (
    <PercentSheet
      {...props}
      title="Provider’s margin"
      explanation="Part of each fee, called interchange, goes to your customer’s bank. The margin is the rest: your provider’s cut, card scheme fees and GST."
      label="Margin, of card sales"
      hint="Check your statement or ask your provider. Leave it blank if you don’t know."
      schema={marginSchema}
      initialText={acquirerMarginPct === null ? '' : formatDecimalRate(acquirerMarginPct)}
      toChanges={(text) => ({ acquirerMarginPct: parsePercent(text) })}
    />
  );
}

export function DualNetworkShareSheet(props: SettingSheetProps) {
  return (
    <PercentSheet
      {...props}
      title="Dual-network cards"
      explanation="Most debit cards work on eftpos and on Visa or Mastercard. Only those cards can be routed the cheaper way."
      label="Share of debit card sales"
      hint="About 90% across Australia, according to the Reserve Bank in July 2025."
      schema={dualNetworkShareSchema}
      initialText={String(props.settings.dualNetworkSharePct)}
      toChanges={(text) => ({ dualNetworkSharePct: parseValidated(parsePercent, text) })}
    />
  );
}
