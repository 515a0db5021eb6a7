// The package has no types for its per-component entry points. ProgressCircle is Circle without the
// Animated wrapper, which runs on the JS thread and passes an invalid attribute to the DOM in a browser.
declare module 'react-native-progress/Circle' {
  export { Circle as ProgressCircle } from 'react-native-progress';
}
