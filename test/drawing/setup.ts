// Skia's index imports React Native, which does not load in Node.
jest.mock('react-native', () => jest.requireActual('react-native-web'));

// CanvasKit is loaded outside Jest's sandbox, and takes a gradient's colours only in its own kind of Array.
const { Matrix, Shader } = globalThis.CanvasKit;
const OuterArray = Matrix.identity().constructor;
const { MakeLinearGradient } = Shader;
Shader.MakeLinearGradient = (start, end, colours, ...rest) =>
  MakeLinearGradient(start, end, OuterArray.from(colours), ...rest);
