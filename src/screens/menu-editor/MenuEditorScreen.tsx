import { Button, IconButton } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import type { RouteProps } from '@/navigation/routes';

export function MenuEditorScreen({ navigation, route }: RouteProps<'MenuEditor'>) {
  const { menuId } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Menu">
        <IconButton
          icon="ios-share"
          label="Export"
          onPress={() => navigation.navigate('Export', { menuId })}
        />
      </ScreenHeader>
      <Button
        label="Plan new prices"
        onPress={() => navigation.navigate('RepricePlan', { menuId })}
      />
    </Screen>
  );
}
