import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_FONT_SIZE = 14;

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
>;

/** The shape of a component made by `forwardRef`, as react-native-web's text components are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

/** The scaling props of the enclosing Text, which nested text inherits. Null outside any Text. */
const ParentTextContext = createContext<ScalingProps | null>(null);

function getMultiplier(fontScale: number, props: ScalingProps): number {
  return props.allowFontScaling === false
    ? 1
    : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function scaleComponent(component: ForwardRefComponent, fontScale: number) {
  const renderUnscaled = component.render;

  component.render = function ScaledText(props, ref) {
    const parent = useContext(ParentTextContext);
    const {
      allowFontScaling = parent?.allowFontScaling,
      maxFontSizeMultiplier = parent?.maxFontSizeMultiplier,
    } = props;
    const scalingProps = { allowFontScaling, maxFontSizeMultiplier };
    const multiplier = getMultiplier(fontScale, scalingProps);

    const { fontSize = parent ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
      StyleSheet.flatten(props.style) ?? {};
    const style = [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * multiplier },
      lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
    ];

    return (
      <ParentTextContext value={scalingProps}>
        {renderUnscaled({ ...props, style }, ref)}
      </ParentTextContext>
    );
  };
}

/**
 * Simulates the phone's text size setting, which react-native-web fixes at 1.
 * Call it before the first render.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.get('screen').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as ForwardRefComponent, fontScale);
  }
}
