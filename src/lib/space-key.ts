interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** Props that let the space bar press a radio, checkbox or switch, as it already does a button. */
export function spaceKey(
  role: string,
  onPress: () => void,
): { onKeyDown?: (event: KeyPress) => void } {
  if (role === 'button') return {};
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
