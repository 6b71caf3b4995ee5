function loadConfig(apiUrl: string | undefined) {
  jest.replaceProperty(process, "env", { ...process.env, API_URL: apiUrl });
  jest.resetModules();
  return require("./app.config").default;
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, "", "parakh.example.com", "http://parakh.example.com"])(
  "a build fails when API_URL is %p",
  (apiUrl) => {
    expect(() => loadConfig(apiUrl)).toThrow("API_URL must be the API's HTTPS address");
  },
);

test("a build takes API_URL without its trailing slash", () => {
  expect(loadConfig("https://parakh.example.com/").extra.apiUrl).toBe("https://parakh.example.com");
});
