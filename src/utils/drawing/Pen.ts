import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type { TextSize } from '../imaging/Look';
import { MARKER_COLOURS, type MarkerColour } from '../imaging/markerColours';
import type { Point, Rect } from '../imaging/viewport';
import type { Size } from '../thermal/Frame';
import { lazily } from './lazily';

/** One line of text on a plate: an optional mark, an optional up triangle, then a value. */
export interface Label {
  readonly mark?: string;
  readonly maximum?: boolean;
  readonly value: string;
  readonly colour: MarkerColour;
}

export interface Plate {
  readonly label: Label;
  readonly rect: Rect;
}

/** The shapes that markers are made of, in dp. All have a dark edge, so they show on any colour. */
export interface Pen {
  lines(segments: readonly (readonly [Point, Point])[], colour: MarkerColour): void;
  frame(rect: Rect, colour: MarkerColour): void;
  ring(centre: Point, radius: number, colour: MarkerColour): void;
  disc(centre: Point, radius: number, colour: MarkerColour): void;
  /** Up for hot and down for cold, centred on the point. */
  triangle(centre: Point, radius: number, kind: 'hot' | 'cold'): void;
  plateSize(label: Label): Size;
  plate(plate: Plate): void;
}

const FONT_SIZES: Record<TextSize, number> = { S: 12, M: 15, L: 19, XL: 24 };
const LINE_WIDTH = 1.5;
const EDGE_WIDTH = 1;
const PLATE_RADIUS = 4;
/** A plate's measures, as shares of the font size. */
const PLATE = { padding: 0.3, height: 1.36, baseline: 1.03, triangle: 0.3, wideGap: 1.1, gap: 0.35 };

function paintOf(colour: MarkerColour, strokeWidth?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(MARKER_COLOURS[colour]));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

/** Paints and fonts are made once and shared by every pen that the returned function gives out. */
export function createPens(typeface: SkTypeface): (canvas: SkCanvas, textSize: TextSize) => Pen {
  const fill = lazily((colour: MarkerColour) => paintOf(colour));
  const stroke = lazily((colour: MarkerColour) => paintOf(colour, LINE_WIDTH));
  const edge = paintOf('canvas', LINE_WIDTH + 2 * EDGE_WIDTH);
  const unitTriangle = Skia.Path.Polygon(
    [0, 1, 2].map((i) => ({ x: Math.sin((2 * Math.PI * i) / 3), y: -Math.cos((2 * Math.PI * i) / 3) })),
    true,
  );
  const fonts = lazily((size: number): { font: SkFont; advance: (character: string) => number } => {
    const font = Skia.Font(typeface, size);
    // Unhinted widths hold at any scale. The phone's getTextWidth rounds each glyph down, so it is not used.
    font.setLinearMetrics(true);
    return { font, advance: lazily((character) => font.getGlyphWidths(font.getGlyphIDs(character))[0]) };
  });

  return (canvas, textSize) => {
    const em = FONT_SIZES[textSize];
    const { font, advance } = fonts(em);

    function widthOf(text: string): number {
      let width = 0;
      for (const character of text) width += advance(character);
      return width;
    }

    function gapOf({ mark, maximum, value }: Label): number {
      if (maximum) return PLATE.wideGap * em;
      return mark && value ? PLATE.gap * em : 0;
    }

    function plateSize(label: Label): Size {
      const text = widthOf((label.mark ?? '') + label.value) + gapOf(label);
      return { width: text + 2 * PLATE.padding * em, height: PLATE.height * em };
    }

    /** A negative radius points down. */
    function solidTriangle({ x, y }: Point, radius: number, colour: MarkerColour): void {
      canvas.save();
      canvas.concat([radius, 0, x, 0, radius, y, 0, 0, 1]);
      canvas.drawPath(unitTriangle, fill(colour));
      canvas.restore();
    }

    return {
      lines(segments, colour) {
        for (const paint of [edge, stroke(colour)]) {
          for (const [from, to] of segments) canvas.drawLine(from.x, from.y, to.x, to.y, paint);
        }
      },
      frame(rect, colour) {
        canvas.drawRect(rect, edge);
        canvas.drawRect(rect, stroke(colour));
      },
      ring({ x, y }, radius, colour) {
        canvas.drawCircle(x, y, radius, edge);
        canvas.drawCircle(x, y, radius, stroke(colour));
      },
      disc({ x, y }, radius, colour) {
        canvas.drawCircle(x, y, radius + EDGE_WIDTH, fill('canvas'));
        canvas.drawCircle(x, y, radius, fill(colour));
      },
      triangle(centre, radius, kind) {
        const up = kind === 'hot' ? 1 : -1;
        solidTriangle(centre, up * radius, 'canvas');
        solidTriangle(centre, up * (radius - 3 * EDGE_WIDTH), kind);
      },
      plateSize,
      plate({ label, rect }) {
        const { mark, maximum, value, colour } = label;
        const baseline = PLATE.baseline * em;
        const scale = rect.height / (PLATE.height * em);
        let x = PLATE.padding * em;
        canvas.drawRRect({ rect, rx: PLATE_RADIUS, ry: PLATE_RADIUS }, fill('plate'));
        canvas.save();
        canvas.concat([scale, 0, rect.x, 0, scale, rect.y, 0, 0, 1]);
        if (mark) {
          canvas.drawText(mark, x, baseline, fill(colour), font);
          x += widthOf(mark);
        }
        const gap = gapOf(label);
        const radius = PLATE.triangle * em;
        if (maximum) solidTriangle({ x: x + gap / 2, y: baseline - radius }, radius, colour);
        if (value) canvas.drawText(value, x + gap, baseline, fill(colour), font);
        canvas.restore();
      },
    };
  };
}
