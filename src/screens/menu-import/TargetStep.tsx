import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCount } from '@/domain/count';
import type { ImportMode } from '@/domain/import/target';
import type { MenuSummary } from '@/domain/menu/menu';
import { FormTextField } from '@/forms/fields';
import { menuNameSchema } from '@/forms/menu-name/menu-name.schema';
import type { TargetChoice } from '@/stores/menu-import.store';

const MODE_OPTIONS: { mode: ImportMode; label: string; hint: string }[] = [
  { mode: 'NEW', label: 'Make a new menu', hint: 'Your other menus stay as they are' },
  { mode: 'APPEND', label: 'Add to a menu', hint: 'Keeps its items and adds these' },
  { mode: 'REPLACE', label: 'Replace a menu', hint: 'Deletes its items and adds these' },
];

interface TargetStepProps {
  menus: MenuSummary[];
  choice: TargetChoice;
  newMenuName: string;
  onChange(changes: Partial<TargetChoice>): void;
  onContinue(): void;
}

export function TargetStep({ menus, choice, newMenuName, onChange, onContinue }: TargetStepProps) {
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(menuNameSchema),
    defaultValues: { name: newMenuName },
  });
  // The form unmounts with its step, so the typed name is kept in the store.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange({ menuName: values.name }),
      }),
    [subscribe, onChange],
  );
  const submitName = handleSubmit(({ name }) => {
    onChange({ menuName: name });
    onContinue();
  });
  const isNewMenu = choice.mode === 'NEW';

  return (
    <>
      <ScreenBody>
        {menus.length > 0 ? (
          <ListCard>
            {MODE_OPTIONS.map(({ mode, label, hint }) => (
              <RadioRow
                key={mode}
                label={label}
                hint={hint}
                isSelected={mode === choice.mode}
                onSelect={() => onChange({ mode })}
              />
            ))}
          </ListCard>
        ) : null}
        {isNewMenu ? (
          <Card>
            <FormTextField
              control={control}
              name="name"
              label="Name of the new menu"
              hint="For example All-day menu, Drinks or Catering."
              selectTextOnFocus
              onSubmitEditing={() => submitName()}
            />
          </Card>
        ) : (
          <>
            <SectionHeader title={choice.mode === 'APPEND' ? 'Add to' : 'Replace'} />
            <ListCard>
              {menus.map((menu) => (
                <RadioRow
                  key={menu.id}
                  label={menu.name}
                  hint={formatCount(menu.itemCount, 'item')}
                  isSelected={menu.id === choice.menuId}
                  onSelect={() => onChange({ menuId: menu.id })}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" onPress={isNewMenu ? submitName : onContinue} />
      </ScreenFooter>
    </>
  );
}
