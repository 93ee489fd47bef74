import { styled, View } from 'tamagui';

/** A card for a picture, which takes the height that the rest of the screen leaves. */
export const PictureFrame = styled(View, {
  flexGrow: 1,
  minHeight: '$chart',
  borderRadius: '$card',
  overflow: 'hidden',
  backgroundColor: '$result',
});
