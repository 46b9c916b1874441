// Skia's index imports React Native, which does not load in Node.
jest.mock('react-native', () => jest.requireActual('react-native-web'));
