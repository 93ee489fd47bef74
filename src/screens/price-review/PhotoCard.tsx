import { View } from 'tamagui';

import { Icon } from '@/components/Icon';
import { ROW_STYLE, RowText } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { PhotoThumbnail } from '../photo-capture/MenuPhoto';

export function PhotoCard({ fileName, onPress }: { fileName: string; onPress(): void }) {
  return (
    <View paddingBottom="$md">
      <Touchable
        accessibilityHint="Enlarges the photo"
        onPress={() => onPress()}
        style={{
          ...ROW_STYLE,
          paddingHorizontal: '$md',
          borderRadius: '$card',
          backgroundColor: '$surface',
        }}
      >
        <PhotoThumbnail fileName={fileName} size="$thumbnail">
          <View padding="$xs" borderRadius="$pill" backgroundColor="$scrim">
            <Icon name="zoom-in" color="$onResult" />
          </View>
        </PhotoThumbnail>
        <RowText
          title="Check each price against the photo"
          subtitle="Read on this phone. Nothing is added until you confirm it."
        />
      </Touchable>
    </View>
  );
}
