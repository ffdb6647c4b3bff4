/* eslint-env jest */
// Testing Library yields to the event loop before its own cleanup, so a timer that a library left
// pending could update the tree outside act(). This hook is registered first, and unmounts at once.
afterEach(() => {
  // Set only in test files that import Testing Library, which is slow to load.
  if (global.IS_REACT_ACT_ENVIRONMENT) {
    require('@testing-library/react-native/pure').cleanup();
  }
});
