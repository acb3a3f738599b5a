/** Above the 33 ms of a phone that limits itself to 30 frames a second to save power. */
const SLOW_FRAME_MS = 38;
const SAMPLE_COUNT = 15;
const MIN_PIXEL_RATIO = 0.75;
const REDUCTION_FACTOR = 0.8;

/** Lowers the pixel ratio while most frames are slow. It never rises, so it cannot oscillate. */
export class ResolutionController {
  private frameCount = 0;
  private slowFrameCount = 0;

  constructor(public pixelRatio: number) {}

  /** Returns true if `pixelRatio` changed. */
  recordFrame(durationMs: number): boolean {
    this.frameCount += 1;
    if (durationMs > SLOW_FRAME_MS) this.slowFrameCount += 1;
    if (this.frameCount < SAMPLE_COUNT) return false;
    const isSlow = this.slowFrameCount > SAMPLE_COUNT / 2;
    this.frameCount = 0;
    this.slowFrameCount = 0;
    if (!isSlow || this.pixelRatio <= MIN_PIXEL_RATIO) return false;
    this.pixelRatio = Math.max(MIN_PIXEL_RATIO, this.pixelRatio * REDUCTION_FACTOR);
    return true;
  }
}
