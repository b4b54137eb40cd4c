import { processColor, StyleSheet, type ColorValue, type TextStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { colors } from '@/theme';

/** Red, green and blue, each from 0 to 1. */
type Rgb = number[];

const BLACK: Rgb = [0, 0, 0];

/** Paints `color`, with its alpha, over `base`. */
function blendColor(base: Rgb, color: ColorValue): Rgb {
  const argb = Number(processColor(color));
  const [alpha = 1, ...channels] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
  return channels.map((channel, index) => alpha * channel + (1 - alpha) * (base[index] ?? 0));
}

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(rgb: Rgb) {
  const [red = 0, green = 0, blue = 0] = rgb.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `backgrounds` are painted on the page colour, outermost first. */
export function getContrastRatio(textColor: ColorValue, backgrounds: ColorValue[]) {
  const background = [colors.page, ...backgrounds].reduce(blendColor, BLACK);
  const luminances = [background, blendColor(background, textColor)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getStyle(element: ReactTestInstance): TextStyle {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function listBackgrounds(element: ReactTestInstance | null): ColorValue[] {
  if (!element) return [];
  const outerBackgrounds = listBackgrounds(element.parent);
  const background = typeof element.type === 'string' && getStyle(element).backgroundColor;
  return background ? [...outerBackgrounds, background] : outerBackgrounds;
}

/** Every text, input and placeholder under `root`, with the contrast against what is behind it. */
export function listTextContrasts(root: ReactTestInstance) {
  return root
    .findAll(({ type }) => typeof type === 'string' && ['Text', 'TextInput'].includes(type))
    .flatMap((element) => {
      const { children, placeholderTextColor } = element.props;
      const backgrounds = listBackgrounds(element);
      return [getStyle(element).color, placeholderTextColor].filter(Boolean).map((color) => ({
        text: String(children),
        color,
        ratio: getContrastRatio(color, backgrounds),
      }));
    });
}
