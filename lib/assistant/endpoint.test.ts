import { isLocalHost, normalizeEndpoint } from "./endpoint";

// prettier-ignore
const ADDRESS_CASES = [
  ["openaiCompatible", "api.example", "https://api.example/v1"],
  ["openaiCompatible", ' "HTTPS://API.example/v1/" ', "https://api.example/v1"],
  ["openaiCompatible", "https://api.example/compatible-mode/v1/chat/completions", "https://api.example/compatible-mode/v1"],
  ["openaiCompatible", "https://api.example/api/paas/v4", "https://api.example/api/paas/v4"],
  ["openaiCompatible", "192.168.1.20:1234", "http://192.168.1.20:1234/v1"],
  ["ollama", "192.168.1.20", "http://192.168.1.20:11434"],
  ["ollama", "192。168。1。20：11434", "http://192.168.1.20:11434"],
  ["ollama", "studio:80", "http://studio"],
  ["ollama", "http://studio.local:11434/api/chat", "http://studio.local:11434"],
  ["ollama", "https://proxy.example/ollama/v1", "https://proxy.example/ollama"],
  ["gemini", "https://api.example/v1beta/", "https://api.example"],
  ["gemini", "https://api.example/v1beta/models/small:generateContent?key=secret", "https://api.example"],
];

test.each(ADDRESS_CASES)("%s reads %j as %s", (providerType, text, expectedUrl) => {
  expect(normalizeEndpoint(providerType, text)).toBe(expectedUrl);
});

test.each(ADDRESS_CASES)(
  "%s keeps the normalized form of %j",
  (providerType, _text, expectedUrl) => {
    expect(normalizeEndpoint(providerType, expectedUrl)).toBe(expectedUrl);
  },
);

test.each([
  ["http://api.example", "endpointInsecure"],
  ["http://192.168.1.20.example", "endpointInsecure"],
  ["http://203.0.113.7:11434", "endpointInsecure"],
  ["https://mei:secret@api.example", "endpointHasCredentials"],
  ["ftp://studio.local", "endpointInvalid"],
  ["https:/api.example", "endpointInvalid"],
  ["https//api.example", "endpointInvalid"],
  ["my computer", "endpointInvalid"],
  ["https://", "endpointInvalid"],
])("refuses %s with %s", (text, reason) => {
  expect(() => normalizeEndpoint("ollama", text)).toThrow(reason);
});

test.each(["localhost", "10.0.0.5", "172.31.0.1", "100.64.0.1", "[::1]", "[fd12::1]", "nas.lan"])(
  "%s is a local host",
  (hostname) => expect(isLocalHost(hostname)).toBe(true),
);

test.each([
  "172.32.0.1",
  "100.128.0.1",
  "010.0.0.5",
  "3405803783",
  "[2001:db8::1]",
  "local.example",
])("%s is not a local host", (hostname) => expect(isLocalHost(hostname)).toBe(false));
