import type { Size } from '@betimes/shared/imageSize';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../store/services';
import type { ProofFile } from '../proofFiles';
import { Explanation } from './Explanation';
import { ZoomableImage } from './ZoomableImage';

export function ImageView({ file: { path, imageUri, fileName } }: { file: ProofFile }) {
  const { images } = useServices().device;
  const [image, setImage] = useState<Size | 'unreadable'>();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  useEffect(() => {
    images.measure(path).then(setImage, () => setImage('unreadable'));
  }, [images, path]);

  if (image === 'unreadable' || !imageUri) {
    return (
      <Explanation
        icon="image-outline"
        title="This image can't be shown"
        body="It may be damaged. Share it to try another app."
      />
    );
  }
  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {image && width > 0 && height > 0 && (
        <ZoomableImage
          key={`${width} ${height}`}
          uri={imageUri}
          label={fileName}
          image={image}
          frame={{ width, height }}
        />
      )}
    </View>
  );
}
