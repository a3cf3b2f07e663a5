import failOnConsole from 'jest-fail-on-console';

// A test that expects an error calls
// `jest.spyOn(console, 'error').mockImplementation()`.
failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: false,
  // The tab navigator and toasts update from real timers, which can fire
  // between two `act` scopes depending on the machine's speed.
  silenceMessage: message => message.includes('was not wrapped in act('),
});
