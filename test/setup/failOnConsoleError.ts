import failOnConsole from 'jest-fail-on-console';

// A test that expects an error calls
// `jest.spyOn(console, 'error').mockImplementation()`.
failOnConsole({shouldFailOnError: true, shouldFailOnWarn: false});
