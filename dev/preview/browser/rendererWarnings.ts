/** react-native-web's objections to props and options that are valid on the phone. */
const RENDERER_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '"textShadow*" style props are deprecated',
  'TouchableWithoutFeedback is deprecated',
  'Animated: `useNativeDriver` is not supported',
];

export function filterRendererWarnings(): void {
  const writeWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    const message = String(values[0]);
    if (!RENDERER_WARNINGS.some(prefix => message.startsWith(prefix))) {
      writeWarning(...values);
    }
  };
}
