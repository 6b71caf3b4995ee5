import { changeText, commitText, EMPTY_DRAFT } from "./recipients";

it("splits a pasted list and drops repeats in any case", () => {
  const draft = commitText({ addresses: [], text: "A@x.in, b@x.in;\na@x.in" });

  expect(draft).toEqual({ addresses: ["a@x.in", "b@x.in"], text: "" });
});

it("keeps a malformed address in the text and names it", () => {
  const draft = commitText({ addresses: [], text: "board@ b@x.in" });

  expect(draft).toMatchObject({ addresses: ["b@x.in"], text: "board@" });
  expect(draft.error).toContain("“board@”");
});

it("keeps an eleventh address in the text and names the limit", () => {
  const addresses = Array.from({ length: 10 }, (_, index) => `member${index}@x.in`);

  const draft = commitText({ addresses, text: "extra@x.in" });

  expect(draft).toEqual({ addresses, text: "extra@x.in", error: expect.stringContaining("10") });
});

it("ends an address at a typed comma", () => {
  expect(changeText(EMPTY_DRAFT, "a@x.in,").addresses).toEqual(["a@x.in"]);
});

it("leaves the text alone while it is deleted back to a separator", () => {
  expect(changeText({ addresses: [], text: "a@ b" }, "a@ ")).toEqual({
    addresses: [],
    text: "a@ ",
  });
});
