import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Action } from '@/hooks/useAction';
import { FormTextField } from '../fields';
import { menuNameSchema } from './menu-name.schema';

interface MenuNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  saveName: Action<string>;
  onClose(): void;
}

export function MenuNameSheet(props: MenuNameSheetProps) {
  const { title, submitLabel, initialName, saveName, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(menuNameSchema),
    defaultValues: { name: initialName },
  });
  const handleSave = handleSubmit(({ name }) => saveName.run(name));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel} isBusy={saveName.isRunning} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Menu name"
        hint="For example All-day menu, Drinks or Catering."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
}
