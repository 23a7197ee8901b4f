import { createContext, use, type ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What nested text inherits on a phone. A `maxFontSizeMultiplier` of 0 means no limit. */
interface FontAttributes {
  fontSize: number;
  lineHeight?: number;
  allowFontScaling: boolean;
  maxFontSizeMultiplier: number;
}

/** In react-native-web, `Text` and `TextInput` are `forwardRef` components. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

const ParentFontContext = createContext<FontAttributes>({
  fontSize: 14,
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
});

/** Simulates the phone's text size. react-native-web reports a `fontScale` of 1 and drops the scaling props. */
export function applyFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  scaleTextComponent(Text as unknown as TextComponent, fontScale);
  scaleTextComponent(TextInput as unknown as TextComponent, fontScale);
}

function scaleTextComponent(component: TextComponent, fontScale: number): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const font = resolveFont(props, use(ParentFontContext));
    const multiplier = font.allowFontScaling ? Math.min(fontScale, font.maxFontSizeMultiplier || Infinity) : 1;
    const scaledStyle = {
      fontSize: font.fontSize * multiplier,
      lineHeight: font.lineHeight && font.lineHeight * multiplier,
    };
    return (
      <ParentFontContext value={font}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ParentFontContext>
    );
  };
}

function resolveFont(props: TextProps, parent: FontAttributes): FontAttributes {
  const style = StyleSheet.flatten(props.style);
  return {
    fontSize: style?.fontSize ?? parent.fontSize,
    lineHeight: style?.lineHeight ?? parent.lineHeight,
    allowFontScaling: props.allowFontScaling ?? parent.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? parent.maxFontSizeMultiplier,
  };
}
