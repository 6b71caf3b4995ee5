import { extractLinkToken } from "./linkToken";

const TOKEN = "Zk3_x-9QwErTyUiOpAsDfGhJkLzXcVbNm0123456789";

test.each([
  `https://parakh.example.com/auth/magic/open#token=${TOKEN}`,
  `parakh://auth/magic?token=${TOKEN}`,
  `Open this link: <https://parakh.example.com/auth/magic/open#token=${TOKEN}>. It works once.`,
  ` ${TOKEN}\n`,
])("finds the token in %j", (text) => {
  expect(extractLinkToken(text)).toBe(TOKEN);
});

test.each(["", "hello", "https://parakh.example.com/auth/magic/open"])(
  "finds no token in %j",
  (text) => {
    expect(extractLinkToken(text)).toBeNull();
  },
);
