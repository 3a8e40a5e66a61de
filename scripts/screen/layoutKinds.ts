import { getBounds, type Rectangle, type Size } from '@/lib/detection/image';
import { expandRectangle, getIntersection } from '@/lib/detection/region/rectangles';

import {
  APP_BAR_BOTTOM,
  drawBars,
  drawParagraph,
  drawPlayerControls,
  drawPostFooter,
  drawPostHeader,
  drawStatusBar,
  drawTabBar,
  LINE_HEIGHT,
  POST_HEADER_HEIGHT,
  TAB_BAR_HEIGHT,
  THEMES,
  type Theme,
} from './interfaceParts';
import type { Random } from './random';
import { ScreenCanvas } from './ScreenCanvas';

export interface LayoutContext {
  random: Random;
  theme: Theme;
  /** The screen, in portrait. */
  size: Size;
}

/** A screen without its pictures, and where they go. */
export interface LayoutTemplate {
  canvas: ScreenCanvas;
  slots: Rectangle[];
  cornerRadius: number;
}

const ASPECT_RATIOS = [16 / 9, 3 / 2, 4 / 3, 1, 4 / 5];
const MIN_VISIBLE_SLOT_HEIGHT = 40;

function clipSlots(slots: Rectangle[], { width, height }: Size): Rectangle[] {
  const y = APP_BAR_BOTTOM;
  const viewport = { x: 0, y, width, height: height - y - TAB_BAR_HEIGHT };
  return slots.flatMap((slot) => {
    const visible = getIntersection(slot, viewport);
    return visible && visible.height >= MIN_VISIBLE_SLOT_HEIGHT ? [visible] : [];
  });
}

function createFeed({ random, theme, size }: LayoutContext): LayoutTemplate {
  const canvas = new ScreenCanvas(size, theme.page);
  const cardMargin = random.drawItem([0, 0, 24]);
  const [leftInset, rightInset, cornerRadius] = random.drawItem([
    [0, 0, 0],
    [32, 32, 0],
    [32, 32, 24],
    [152, 32, 42],
  ]);
  const card = { x: cardMargin, width: size.width - 2 * cardMargin };
  const width = card.width - leftInset - rightInset;
  const slots: Rectangle[] = [];
  for (let y = APP_BAR_BOTTOM - random.drawInteger(0, 700); y < size.height;) {
    const textHeight = random.drawInteger(0, 3) * LINE_HEIGHT;
    const textBox = { x: card.x + 32, y: y + POST_HEADER_HEIGHT, width: card.width - 64 };
    const height = Math.round(width / random.drawItem(ASPECT_RATIOS));
    const slot = { x: card.x + leftInset, y: textBox.y + textHeight + 12, width, height };
    const footerHeight = 130 + random.drawInteger(0, 3) * LINE_HEIGHT;
    const bottom = slot.y + height + footerHeight;
    canvas.drawSurface({ ...card, y, height: bottom - y }, theme.card, cardMargin);
    drawPostHeader(canvas, { x: card.x, y }, theme);
    drawParagraph(canvas, { ...textBox, height: textHeight }, theme.text);
    drawPostFooter(canvas, { ...card, y: slot.y + height, height: footerHeight }, theme);
    slots.push(slot);
    y = bottom + 20;
  }
  if (random.drawBoolean()) {
    const button = { x: size.width - 175, y: size.height - 370, width: 150, height: 150 };
    canvas.drawControl(button, '#1D9BF0', 75);
  }
  drawBars(canvas, theme);
  return { canvas, slots: clipSlots(slots, size), cornerRadius };
}

function createChat({ random, theme, size }: LayoutContext): LayoutTemplate {
  const hasWallpaper = random.drawBoolean();
  const isLight = theme === THEMES.light || theme === THEMES.cards;
  const [wallpaperColor, patternColor] = isLight ? ['#EFEAE2', '#DFD9CF'] : ['#0B141A', '#182229'];
  const canvas = new ScreenCanvas(size, hasWallpaper ? wallpaperColor : theme.page);
  if (hasWallpaper) canvas.drawWallpaper(patternColor);
  const pictureMessageIndex = random.drawInteger(0, 2);
  const slots: Rectangle[] = [];
  for (let index = 0, y = APP_BAR_BOTTOM + 30; y < size.height; index++) {
    const hasPicture = index === pictureMessageIndex;
    const width = random.drawInteger(hasPicture ? 560 : 350, Math.round(size.width * 0.75));
    const pictureHeight = hasPicture ? Math.round(width / random.drawItem(ASPECT_RATIOS)) : 0;
    const textHeight = random.drawInteger(hasPicture ? 0 : 1, 2) * LINE_HEIGHT;
    const isOutgoing = random.drawBoolean();
    const x = isOutgoing ? size.width - width - 40 : 40;
    const bubble = { x, y, width, height: pictureHeight + (textHeight && textHeight + 40) };
    canvas.drawSurface(expandRectangle(bubble, 10), isOutgoing ? theme.accent : theme.card, 30);
    const textBox = { x: x + 20, y: y + pictureHeight + 18, width: width - 40, height: textHeight };
    drawParagraph(canvas, textBox, theme.text);
    if (hasPicture) slots.push({ x, y, width, height: pictureHeight });
    y += bubble.height + 44;
  }
  drawBars(canvas, theme);
  return { canvas, slots: clipSlots(slots, size), cornerRadius: 22 };
}

function createGrid({ random, theme, size }: LayoutContext): LayoutTemplate {
  const canvas = new ScreenCanvas(size, theme.card);
  const columnCount = random.drawInteger(2, 3);
  const gutter = random.drawItem([3, 4, 8, 24]);
  const width = Math.floor((size.width - (columnCount - 1) * gutter) / columnCount);
  const height = Math.round(width * random.drawItem([1, 4 / 3]));
  const textBox = { x: 32, y: APP_BAR_BOTTOM + 20, width: size.width - 64, height: 180 };
  drawParagraph(canvas, textBox, theme.text);
  const slots: Rectangle[] = [];
  for (let y = textBox.y + textBox.height + 20; y < size.height; y += height + gutter) {
    for (let column = 0; column < columnCount; column++) {
      slots.push({ x: column * (width + gutter), y, width, height });
    }
  }
  drawBars(canvas, theme);
  return { canvas, slots: clipSlots(slots, size), cornerRadius: gutter > 8 ? 24 : 0 };
}

/** A player above a title and a list of thumbnails. */
function createWatchPage({ random, theme, size }: LayoutContext): LayoutTemplate {
  const canvas = new ScreenCanvas(size, theme.card);
  const { width } = size;
  const player = { x: 0, y: APP_BAR_BOTTOM, width, height: Math.round((width * 9) / 16) };
  if (random.drawBoolean()) drawPlayerControls(canvas, player);
  const title = { x: 32, y: player.y + player.height + 24, width: width - 64, height: 170 };
  drawParagraph(canvas, title, theme.text);
  const slots = [player];
  for (let y = title.y + 200; y < size.height; y += 270) {
    slots.push({ x: 32, y, width: 420, height: 236 });
    drawParagraph(canvas, { x: 480, y, width: width - 520, height: 170 }, theme.text);
  }
  drawBars(canvas, theme);
  return { canvas, slots: clipSlots(slots, size), cornerRadius: 0 };
}

function createFullScreenVideo({ random, size }: LayoutContext): LayoutTemplate {
  const canvas = new ScreenCanvas(size, '#000000');
  const hasTabBar = random.drawBoolean();
  const height = size.height - (hasTabBar ? TAB_BAR_HEIGHT : 0);
  drawStatusBar(canvas, '#FFFFFF');
  canvas.drawText('Following   For you', { x: 340, y: 170 }, 46, '#FFFFFF');
  for (let index = 1; index <= 5; index++) {
    canvas.drawIcon({ x: size.width - 80, y: height - index * 170 }, '#FFFFFF', 38);
  }
  drawParagraph(canvas, { x: 32, y: height - 260, width: 780, height: 170 }, '#FFFFFF');
  if (hasTabBar) drawTabBar(canvas, THEMES.black);
  return { canvas, slots: [{ x: 0, y: 0, width: size.width, height }], cornerRadius: 0 };
}

function createLetterbox(random: Random, size: Size): LayoutTemplate {
  const canvas = new ScreenCanvas(size, '#000000');
  const aspectRatio = random.drawItem(ASPECT_RATIOS);
  const width = Math.min(size.width, Math.round(size.height * aspectRatio));
  const height = Math.min(size.height, Math.round(width / aspectRatio));
  const slot = { x: (size.width - width) >> 1, y: (size.height - height) >> 1, width, height };
  if (random.drawBoolean()) {
    drawStatusBar(canvas, '#FFFFFF');
    drawPlayerControls(canvas, getBounds(size));
  }
  return { canvas, slots: [slot], cornerRadius: 0 };
}

export const LAYOUT_KINDS = {
  feed: createFeed,
  chat: createChat,
  grid: createGrid,
  watchPage: createWatchPage,
  fullScreenVideo: createFullScreenVideo,
  letterbox: ({ random, size }) => createLetterbox(random, size),
  landscape: ({ random, size }) =>
    createLetterbox(random, { width: size.height, height: size.width }),
} satisfies Record<string, (context: LayoutContext) => LayoutTemplate>;

export type LayoutKind = keyof typeof LAYOUT_KINDS;
