import { ActivityIndicator } from 'react-native';
import { View } from 'tamagui';

import { Card } from '@/components/Card';
import { RowText } from '@/components/ListRow';
import { useColorResolver } from '@/theme/colors';
import { MenuPhoto } from './MenuPhoto';

export function ReadingPhoto({ fileName }: { fileName: string }) {
  const resolveColor = useColorResolver();
  return (
    <>
      <View
        aria-hidden
        flexGrow={1}
        minHeight="$chart"
        borderRadius="$card"
        overflow="hidden"
        backgroundColor="$photoBackdrop"
      >
        <MenuPhoto fileName={fileName} resizeMode="cover" />
      </View>
      <Card
        accessible
        role="progressbar"
        aria-label="Reading your menu"
        aria-live="polite"
        flexDirection="row"
        alignItems="center"
        gap="$lg"
      >
        <ActivityIndicator aria-hidden color={resolveColor('$accent')} />
        <RowText title="Reading your menu…" subtitle="It’s read on this phone, not uploaded." />
      </Card>
    </>
  );
}
