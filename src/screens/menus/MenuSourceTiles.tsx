import { XStack } from 'tamagui';

import { IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable
      onPress={() => onPress()}
      style={{
        flex: 1,
        gap: '$md',
        paddingVertical: '$lg',
        paddingLeft: '$lg',
        paddingRight: '$xs',
        borderRadius: '$card',
        backgroundColor: '$surface',
      }}
    >
      <IconDisc name={icon} />
      <Text variant="hint" weight="semibold" color="$text">
        {label}
      </Text>
    </Touchable>
  );
}

export function MenuSourceTiles({ venueId, onNewMenu }: { venueId: string; onNewMenu(): void }) {
  const navigation = useRootNavigation();
  return (
    <XStack gap="$md">
      <Tile icon="add" label="New menu" onPress={onNewMenu} />
      <Tile
        icon="upload-file"
        label="Import CSV"
        onPress={() => navigation.navigate('MenuImport', { venueId })}
      />
      <Tile
        icon="photo-camera"
        label="Scan photo"
        onPress={() => navigation.navigate('PhotoCapture', { venueId })}
      />
    </XStack>
  );
}
