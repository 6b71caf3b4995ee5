import { colors, textColors } from "./colors";

function getLuminance(color: string): number {
  const channelWeights = [0.2126, 0.7152, 0.0722];
  return channelWeights.reduce((sum, weight, index) => {
    const channel = Number.parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(lighter: string, darker: string): number {
  return (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);
}

const { onAccent, ...surfaceTextColors } = textColors;

test.each(Object.entries(surfaceTextColors))(
  "%s text is legible on the lightest surface",
  (_, color) => {
    expect(getContrastRatio(color, colors.raised)).toBeGreaterThan(5.5);
  },
);

test("text on the accent colour is legible", () => {
  expect(getContrastRatio(colors.accent, onAccent)).toBeGreaterThan(5.5);
});
