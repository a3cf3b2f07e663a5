import {minBy} from 'lodash-es';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {getRevealOffset, type Span} from './revealOffset';

interface FieldScroller {
  /** Keeps `field` in view while the keyboard resizes the viewport. Returns the stop function. */
  trackField(field: View): () => void;
  /** Of the fields requested in one frame, the topmost is revealed. */
  revealField(field: View): void;
}

/** Null outside a `FormScrollView`. */
export const FieldScrollerContext = createContext<FieldScroller | null>(null);

function measureSpan(field: View, content: View): Promise<Span> {
  return new Promise(resolve =>
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({top, height}),
    ),
  );
}

/** Scrolls to the focused or first invalid field. A phone by itself reveals at most the caret. */
export function FormScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{contentStyle: StyleProp<ViewStyle>}>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef<Span>({top: 0, height: 0});
  const trackedFieldRef = useRef<View>(null);
  const requestedFieldsRef = useRef<View[]>([]);

  const [scroller] = useState((): FieldScroller => {
    async function scrollToTopmostField(): Promise<void> {
      const fields = requestedFieldsRef.current.splice(0);
      const content = contentRef.current;
      if (!content) {
        return;
      }
      const spans = await Promise.all(
        fields.map(field => measureSpan(field, content)),
      );
      const topmostSpan = minBy(spans, 'top');
      if (topmostSpan) {
        scrollViewRef.current?.scrollTo({
          y: getRevealOffset(topmostSpan, viewportRef.current),
        });
      }
    }

    function revealField(field: View): void {
      if (requestedFieldsRef.current.push(field) === 1) {
        requestAnimationFrame(scrollToTopmostField);
      }
    }

    return {
      revealField,
      trackField(field) {
        trackedFieldRef.current = field;
        revealField(field);
        return () => {
          if (trackedFieldRef.current === field) {
            trackedFieldRef.current = null;
          }
        };
      },
    };
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onScroll={({nativeEvent}) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewportRef.current.height = nativeEvent.layout.height;
        if (trackedFieldRef.current) {
          scroller.revealField(trackedFieldRef.current);
        }
      }}>
      <View ref={contentRef} style={contentStyle}>
        <FieldScrollerContext.Provider value={scroller}>
          {children}
        </FieldScrollerContext.Provider>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
