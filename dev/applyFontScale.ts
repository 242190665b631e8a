import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Imitates the system's text size, which react-native-web always reports as 1 and never applies. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  const textComponent = Text as unknown as ForwardRefComponent;
  const renderText = textComponent.render;
  textComponent.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return renderText({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}
