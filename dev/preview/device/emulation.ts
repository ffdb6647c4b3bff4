import {
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

// Fills the gaps between react-native-web and a phone. Import this module before the app.

interface TextComponent {
  render(props: TextProps, ref: unknown): unknown;
}

/** Scales text as the system's font size setting does, honouring each element's limits. */
function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const scale =
        props.allowFontScaling === false
          ? 1
          : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        ...(fontSize && { fontSize: fontSize * scale }),
        ...(lineHeight && { lineHeight: lineHeight * scale }),
      };
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}

/** Makes the Escape key act as Android's back button. The newest listener runs first. */
function emulateBackButton(): void {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  const listeners = new Set<Listener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key === 'Escape') {
      [...listeners]
        .reverse()
        .some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
    }
  });
}

/** A browser scrolls even a clipped container to a focused input, which would cut off the top of a sheet. */
function preventScrollOnFocus(): void {
  const { focus } = HTMLElement.prototype;
  HTMLInputElement.prototype.focus = function focusInput(options) {
    focus.call(this, { ...options, preventScroll: true });
  };
}

const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}
emulateBackButton();
preventScrollOnFocus();
// The bottom sheet's text input calls this method, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
