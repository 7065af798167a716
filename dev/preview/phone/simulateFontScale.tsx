// react-native-web has a fixed font scale of 1 and no setting for it, so this wraps its components.
import { createContext, useContext, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** The enclosing text's scale and unscaled font size, which nested text inherits. */
const ParentTextContext = createContext<{ scale: number; fontSize: number } | null>(null);

interface ForwardRefText {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextComponent(component: ForwardRefText, fontScale: number): void {
  const renderText = component.render;
  component.render = function ScaledText(props, ref) {
    const parentText = useContext(ParentTextContext);
    const { fontSize = parentText?.fontSize ?? DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(
      [props.style],
    );
    const maxScale = props.maxFontSizeMultiplier || (parentText?.scale ?? fontScale);
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, maxScale);
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <ParentTextContext value={{ scale, fontSize }}>
        {renderText({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ParentTextContext>
    );
  };
}

/** Simulates the phone's text size setting. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  scaleTextComponent(Text as unknown as ForwardRefText, fontScale);
  scaleTextComponent(TextInput as unknown as ForwardRefText, fontScale);

  const applyFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
