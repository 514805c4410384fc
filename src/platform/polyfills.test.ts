jest.mock('expo', () => ({}));

/** Answers the queries that three makes while it constructs a renderer. */
function createFakeGl() {
  const members: Record<string | symbol, unknown> = {
    getParameter: () => 'OpenGL ES 3.0',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getExtension: () => null,
  };
  return new Proxy(members, { get: (_, name) => members[name] ?? (() => ({})) });
}

test('three constructs a renderer on an engine without FinalizationRegistry, such as Hermes', () => {
  Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
  jest.requireActual('./polyfills');
  const { WebGLRenderer } = jest.requireActual('three');
  const canvas = { getContext: createFakeGl, addEventListener: () => undefined };

  expect(() => new WebGLRenderer({ canvas })).not.toThrow();
});
