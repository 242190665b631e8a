import { StyleSheet, View } from 'react-native';
import centerPhoto from '@/assets/images/gate-center.jpg';
import leftPhoto from '@/assets/images/gate-left.jpg';
import rightPhoto from '@/assets/images/gate-right.jpg';
import ChoiceMark from '@/components/common/ChoiceMark';
import PhotoFan from '@/components/common/PhotoFan';
import MediaImage from '@/components/media/MediaImage';
import { useLayoutClass } from '@/hooks/useLayoutClass';

export default function GateIllustration() {
  const markSize = useLayoutClass().isShort ? 38 : 52;
  return (
    <PhotoFan
      images={[centerPhoto, leftPhoto, rightPhoto].map((source, index) => (
        <MediaImage key={index} source={source} />
      ))}
    >
      <View style={styles.marks}>
        <ChoiceMark choice="aside" size={markSize} iconSize={markSize * 0.44} />
        <ChoiceMark choice="keep" size={markSize} iconSize={markSize * 0.5} />
      </View>
    </PhotoFan>
  );
}

const styles = StyleSheet.create({
  marks: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
