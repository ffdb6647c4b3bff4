import { createEmitter } from './emitter';

/** A boolean that notifies its listeners when it changes. */
export function createObservableFlag(initialValue: boolean) {
  const changes = createEmitter<boolean>();
  let currentValue = initialValue;
  return {
    subscribe: changes.subscribe,
    getValue: () => currentValue,
    setValue(value: boolean) {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
  };
}
