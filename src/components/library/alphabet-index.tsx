import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/adjustable-props';
import { AppText } from '@/components/ui/app-text';
import { triggerHaptic } from '@/components/ui/haptics';
import {
  findLetterStart,
  getLetterStarts,
  INDEX_LETTERS,
  type LetterStart,
} from '@/domain/library/alphabet';
import { createStylesHook } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';

const INDEX_WIDTH = 26;
const MIN_LETTER_HEIGHT = 11;
const MAX_LETTER_HEIGHT = 15.5;

interface AlphabetIndexProps {
  /** One of INDEX_LETTERS for each row. */
  initials: string;
  onSelect(rowIndex: number): void;
}

/** The A-Z strip beside a long list. A touch or a drag along it jumps to a letter. */
export function AlphabetIndex({ initials, onSelect }: AlphabetIndexProps): ReactElement {
  const styles = useStyles();
  const letterStarts = useMemo(() => getLetterStarts(initials), [initials]);
  const usedLetters = letterStarts.map(({ letter }) => letter);
  const [selectedLetter, setSelectedLetter] = useState(usedLetters[0] ?? '');
  const [isTouched, setIsTouched] = useState(false);
  const [letterHeight, setLetterHeight] = useState(MAX_LETTER_HEIGHT);

  function selectStart(start: LetterStart | undefined): void {
    if (!start || (isTouched && start.letter === selectedLetter)) return;
    triggerHaptic();
    setSelectedLetter(start.letter);
    onSelect(start.rowIndex);
  }

  function handleTouch({ y }: { y: number }): void {
    selectStart(findLetterStart(letterStarts, Math.floor(y / letterHeight)));
    setIsTouched(true);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => setIsTouched(false));
  const adjustableProps = getAdjustableProps({
    label: 'Jump to letter',
    minimum: 0,
    maximum: letterStarts.length - 1,
    step: 1,
    value: Math.max(0, usedLetters.indexOf(selectedLetter)),
    valueText: selectedLetter,
    onChange: (startIndex) => selectStart(letterStarts[startIndex]),
  });
  // A short screen draws every second letter. A touch between two still selects the omitted one.
  const letterStep = letterHeight < MIN_LETTER_HEIGHT ? 2 : 1;
  const bubbleTop = (INDEX_LETTERS.indexOf(selectedLetter) + 0.5) * letterHeight - SIZES.button / 2;

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps}
        onLayout={({ nativeEvent }) =>
          setLetterHeight(nativeEvent.layout.height / INDEX_LETTERS.length)
        }
        style={styles.index}
      >
        {INDEX_LETTERS.map((letter, letterIndex) => (
          <View key={letter} style={styles.letter}>
            <AppText
              variant="micro"
              color={usedLetters.includes(letter) ? 'accentText' : 'secondaryText'}
              allowFontScaling={false}
              style={styles.letterText}
            >
              {letterIndex % letterStep === 0 && letter}
            </AppText>
          </View>
        ))}
        {isTouched && (
          <View style={[styles.bubble, { top: bubbleTop }]}>
            <AppText variant="title" color="onAccentText" allowFontScaling={false}>
              {selectedLetter}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  index: { flex: 1, width: INDEX_WIDTH, maxHeight: INDEX_LETTERS.length * MAX_LETTER_HEIGHT },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  letterText: { fontSize: 10.5, height: MIN_LETTER_HEIGHT, lineHeight: MIN_LETTER_HEIGHT },
  bubble: {
    position: 'absolute',
    right: SIZES.button,
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
