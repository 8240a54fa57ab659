import { type ReactNode, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import { useInputColors } from '@/hooks/useInputColors';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { detectTextDirection, getProseInputStyle } from '../textStyles';

const MIN_FIELD_HEIGHT = scaleSize(120);
const SCROLL_EVENT_THROTTLE_MS = 16;
/** iOS can announce the keyboard before the focus and the selection of the tap that opened it. */
const CARET_DELAY_MS = 150;
/** Gives an empty last line its height. */
const NO_BREAK_SPACE = '\u00a0';

interface WritingAreaProps extends Pick<
  TextInputProps,
  'aria-label' | 'onChangeText' | 'placeholder' | 'autoFocus'
> {
  value: string;
  /** Shown above the field. */
  prompt: ReactNode;
  /** Shown below the field. */
  children?: ReactNode;
}

/**
 * A field that grows with its text inside a scroll view. The platforms follow the caret during typing, but not
 * when the keyboard shrinks the view. The caret's line is then measured on an invisible copy of the text before it.
 */
export function WritingArea({ prompt, children, ...fieldProps }: WritingAreaProps): ReactNode {
  const styles = useStyles();
  const inputColors = useInputColors();
  const direction = detectTextDirection(fieldProps.value, useLayoutDirection());
  const textStyle = getProseInputStyle({ direction, variant: 'editor' });
  const scrollRef = useRef<ScrollView>(null);
  const fieldRef = useRef<TextInput>(null);
  const layout = useRef({ offset: 0, viewportHeight: 0, fieldTop: 0 });
  // Until a selection is reported, the caret is at the end.
  const caretIndex = useRef(Infinity);
  const [measuredLength, setMeasuredLength] = useState<number | null>(null);

  function measureCaret(): void {
    if (fieldRef.current?.isFocused()) setMeasuredLength(caretIndex.current);
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasShrunk = nativeEvent.layout.height < layout.current.viewportHeight;
    layout.current.viewportHeight = nativeEvent.layout.height;
    if (hasShrunk) setTimeout(measureCaret, CARET_DELAY_MS);
  }

  function revealCaret({ nativeEvent }: LayoutChangeEvent): void {
    const { offset, viewportHeight, fieldTop } = layout.current;
    const y = fieldTop + nativeEvent.layout.height + SPACING.xl - viewportHeight;
    if (y > offset) scrollRef.current?.scrollTo({ y, animated: false });
    setMeasuredLength(null);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
      onScroll={({ nativeEvent }) => (layout.current.offset = nativeEvent.contentOffset.y)}
      onLayout={handleViewportLayout}
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      {prompt}
      <View onLayout={({ nativeEvent }) => (layout.current.fieldTop = nativeEvent.layout.y)}>
        <TextInput
          {...fieldProps}
          {...inputColors}
          ref={fieldRef}
          multiline
          scrollEnabled={false}
          onSelectionChange={({ nativeEvent }) => (caretIndex.current = nativeEvent.selection.end)}
          style={[textStyle, styles.field]}
        />
        {measuredLength !== null && (
          <Text aria-hidden onLayout={revealCaret} style={[textStyle, styles.copy]}>
            {fieldProps.value.slice(0, measuredLength) + NO_BREAK_SPACE}
          </Text>
        )}
      </View>
      {children}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => fieldRef.current?.focus()}
        style={styles.fill}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
  field: { minHeight: MIN_FIELD_HEIGHT, padding: 0, color: colors.text, textAlignVertical: 'top' },
  copy: { position: 'absolute', top: 0, width: '100%', opacity: 0, pointerEvents: 'none' },
}));
