import {TurboModuleRegistry} from 'react-native';

it("takes its bytes from the platform's generator when there is no crypto global", () => {
  const nodeCrypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
  const nativeModule = {getRandomBase64: jest.fn(() => 'AQID')};
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce(nativeModule as never);
  // These two globals are as Hermes has them under the New Architecture.
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    writable: true,
  });
  Object.assign(globalThis, {RN$Bridgeless: true});

  const bytes = require('@nativeModules/getRandomBytes').getRandomBytes(3);
  Object.defineProperty(globalThis, 'crypto', nodeCrypto);

  expect([...bytes]).toEqual([1, 2, 3]);
});
