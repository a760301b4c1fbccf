import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { drawPicture, PICTURE_VIEW_BOX, type Picture } from '@/domain/recipes/picture/picture';

interface DishPictureProps {
  picture: Picture;
  size: number;
}

/** Decorative. Memoized because a picture has up to 100 paths. */
export const DishPicture = memo(function DishPicture({
  picture,
  size,
}: DishPictureProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={PICTURE_VIEW_BOX}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {drawPicture(picture).map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
