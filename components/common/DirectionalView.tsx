import { View, type ViewProps } from 'react-native';

interface DirectionalViewProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** Sets the layout direction of its subtree. `ltr` keeps Keep on the physical right in every language. */
export default function DirectionalView({ direction, style, ...props }: DirectionalViewProps) {
  return <View {...props} style={[style, { direction }]} />;
}
