import { MAX_DECODED_PIXEL_COUNT, MAX_DECODED_SIDE_LENGTH, MAX_ZOOM_SCALE } from '@/constants/media';
import type { Point } from '@/types/ui.types';

export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by an offset in points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the centred content at scale 1. */
  content: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Fits `source` inside `viewport`. A `source` of unknown size fills it. */
export function createZoomLayout(source: Size, viewport: Size): ZoomLayout {
  if (source.width <= 0 || source.height <= 0) return { viewport, content: viewport };
  const ratio = Math.min(viewport.width / source.width, viewport.height / source.height);
  return { viewport, content: { width: source.width * ratio, height: source.height * ratio } };
}

/** The offset on each axis at which an edge of the content meets the edge of the viewport. */
export function getMaxOffset(scale: number, { viewport, content }: ZoomLayout): Point {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function clampOffset({ scale, x, y }: ZoomTransform, layout: ZoomLayout): ZoomTransform {
  'worklet';
  const maxOffset = getMaxOffset(scale, layout);
  return { scale, x: clampValue(x, -maxOffset.x, maxOffset.x), y: clampValue(y, -maxOffset.y, maxOffset.y) };
}

/** Scales to `targetScale`, keeping the content under `focalPoint` (in viewport coordinates) where it is. */
export function zoomAboutPoint(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, 1, MAX_ZOOM_SCALE);
  const scaleRatio = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  return clampOffset(
    { scale, x: focalX - (focalX - transform.x) * scaleRatio, y: focalY - (focalY - transform.y) * scaleRatio },
    layout,
  );
}

/** How many times larger than `content` to lay out an image, so that it is decoded sharp enough for the full zoom. */
export function getDetailScale(content: Size, pixelRatio: number): number {
  const pixelWidth = content.width * pixelRatio;
  const pixelHeight = content.height * pixelRatio;
  return Math.min(
    MAX_ZOOM_SCALE,
    Math.sqrt(MAX_DECODED_PIXEL_COUNT / (pixelWidth * pixelHeight)),
    MAX_DECODED_SIDE_LENGTH / Math.max(pixelWidth, pixelHeight),
  );
}
