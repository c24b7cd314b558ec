import './phone-frame.css';

/** Makes the app measure the frame, not the window. react-native-web reads the visual viewport. */
export function reportFrameAsViewport(): void {
  const frame = document.getElementById('root')!;
  Object.defineProperties(visualViewport, {
    width: { get: () => frame.clientWidth },
    height: { get: () => frame.clientHeight },
    scale: { value: 1 },
  });
  visualViewport?.dispatchEvent(new Event('resize'));
}
