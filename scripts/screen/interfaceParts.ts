import type { Point, Rectangle, Size } from '@/lib/detection/image';

import type { ScreenCanvas } from './ScreenCanvas';

export interface Theme {
  page: string;
  card: string;
  bar: string;
  accent: string;
  text: string;
}

export const THEMES = {
  light: { page: '#FFFFFF', card: '#FFFFFF', bar: '#FFFFFF', accent: '#D9FDD3', text: '#14171A' },
  cards: { page: '#E4E6EB', card: '#FFFFFF', bar: '#4A90E2', accent: '#CFE4FF', text: '#303030' },
  dark: { page: '#121212', card: '#242526', bar: '#1F1F1F', accent: '#005C4B', text: '#E4E6EB' },
  dim: { page: '#15202B', card: '#15202B', bar: '#15202B', accent: '#2B5278', text: '#F7F9F9' },
  black: { page: '#000000', card: '#000000', bar: '#000000', accent: '#262626', text: '#F5F5F5' },
} satisfies Record<string, Theme>;

const STATUS_BAR_HEIGHT = 72;
const GESTURE_BAR_HEIGHT = 48;
export const APP_BAR_BOTTOM = 210;
export const TAB_BAR_HEIGHT = 170;
export const POST_HEADER_HEIGHT = 140;
export const LINE_HEIGHT = 54;

const FONT_SIZE = 40;
const MEAN_CHARACTER_WIDTH = 19;
const SAMPLE_TEXT =
  'Just got back from the trip and I still cannot believe this view. Quite a long way up, but ' +
  'everybody enjoyed it! Tag a friend who should join us next year, and bring good shoes. ';

export function getSystemBars({ width, height }: Size): Rectangle[] {
  return [
    { x: 0, y: 0, width, height: STATUS_BAR_HEIGHT },
    { x: 0, y: height - GESTURE_BAR_HEIGHT, width, height: GESTURE_BAR_HEIGHT },
  ];
}

/** Fills `box` with as many lines of text as fit. */
export function drawParagraph(canvas: ScreenCanvas, box: Rectangle, color: string): void {
  const lineLength = Math.floor(box.width / MEAN_CHARACTER_WIDTH);
  for (let y = box.y; y + LINE_HEIGHT <= box.y + box.height; y += LINE_HEIGHT) {
    const start = Math.round(y) % SAMPLE_TEXT.length;
    const line = SAMPLE_TEXT.repeat(2).slice(start, start + lineLength);
    canvas.drawText(line, { x: box.x, y: y + FONT_SIZE }, FONT_SIZE, color);
  }
}

export function drawStatusBar(canvas: ScreenCanvas, color: string): void {
  canvas.drawText('9:41', { x: 48, y: 52 }, 38, color);
  canvas.drawText('5G 87%', { x: canvas.size.width - 190, y: 52 }, 38, color);
}

export function drawTabBar(canvas: ScreenCanvas, theme: Theme): void {
  const { width, height } = canvas.size;
  const y = height - TAB_BAR_HEIGHT;
  canvas.drawControl({ x: 0, y, width, height: TAB_BAR_HEIGHT }, theme.card);
  for (let index = 0; index < 5; index++) {
    canvas.drawIcon({ x: ((index + 0.5) * width) / 5, y: y + 65 }, theme.text);
  }
  canvas.drawControl({ x: width / 2 - 140, y: height - 28, width: 280, height: 10 }, theme.text, 5);
}

/** Draws the status, app and tab bars over everything drawn so far. */
export function drawBars(canvas: ScreenCanvas, theme: Theme): void {
  const { width } = canvas.size;
  canvas.drawControl({ x: 0, y: 0, width, height: APP_BAR_BOTTOM }, theme.bar);
  drawStatusBar(canvas, theme.text);
  canvas.drawText('Following', { x: 44, y: 165 }, 58, theme.text);
  canvas.drawIcon({ x: width - 80, y: 145 }, theme.text);
  drawTabBar(canvas, theme);
}

export function drawPostHeader(canvas: ScreenCanvas, { x, y }: Point, theme: Theme): void {
  canvas.drawControl({ x: x + 32, y: y + 22, width: 96, height: 96 }, '#C2703D', 48);
  canvas.drawText('Travel journal', { x: x + 152, y: y + 64 }, 40, theme.text);
  canvas.drawText('2 hours ago', { x: x + 152, y: y + 110 }, 32, '#8B8F94');
}

/** Draws the action icons, and a caption in the rest of `box`. */
export function drawPostFooter(canvas: ScreenCanvas, box: Rectangle, theme: Theme): void {
  const { x, y, width, height } = box;
  for (let index = 0; index < 3; index++) {
    canvas.drawIcon({ x: x + 64 + index * 120, y: y + 62 }, theme.text);
  }
  const caption = { x: x + 32, y: y + 116, width: width - 64, height: height - 116 };
  drawParagraph(canvas, caption, theme.text);
}

/** Draws a play button, subtitles and a seek bar over `player`. */
export function drawPlayerControls(canvas: ScreenCanvas, player: Rectangle): void {
  const { x, y, width, height } = player;
  const bottom = y + height;
  canvas.drawIcon({ x: x + width / 2, y: y + height / 2 }, '#FFFFFF', 70);
  const subtitles = { x: x + width * 0.2, y: bottom - 190, width: width * 0.6, height: 110 };
  drawParagraph(canvas, subtitles, '#FFFFFF');
  canvas.drawControl({ x: x + 30, y: bottom - 50, width: width - 60, height: 8 }, '#777777');
  canvas.drawControl({ x: x + 30, y: bottom - 50, width: width / 3, height: 8 }, '#FF0033');
}
