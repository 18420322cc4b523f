/** Draws frames on demand, so that an idle page uses no GPU time. */
export class FrameLoop {
  private isRequested = false;
  private previousTime: number | null = null;

  /** `drawFrame` returns whether another frame is needed. */
  constructor(private readonly drawFrame: (elapsedMs: number) => boolean) {}

  requestFrame(): void {
    if (this.isRequested) {
      return;
    }
    this.isRequested = true;
    requestAnimationFrame(time => {
      this.isRequested = false;
      const needsFrame = this.drawFrame(time - (this.previousTime ?? time));
      this.previousTime = needsFrame ? time : null;
      if (needsFrame) {
        this.requestFrame();
      }
    });
  }
}
