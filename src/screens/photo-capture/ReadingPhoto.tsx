import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { RowText } from '@/components/ListRow';
import { useColorResolver } from '@/theme/colors';
import { MenuPhoto } from './MenuPhoto';
import { PictureFrame } from './PictureFrame';

export function ReadingPhoto({ fileName }: { fileName: string }) {
  const resolveColor = useColorResolver();
  return (
    <>
      <PictureFrame aria-hidden>
        <MenuPhoto fileName={fileName} resizeMode="cover" />
      </PictureFrame>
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
