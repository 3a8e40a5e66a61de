import { useCallback, type ReactElement } from 'react';

import { PIXELS_PER_DP, SCREEN_SIZE_PX } from './drawFeed';
import type { FeedPost } from './feedPost';

/** The other app: it shows the same pixels that a capture returns. */
export function FeedApp({ post }: { post: FeedPost }): ReactElement {
  const { background, video, kind } = post;
  const drawBackground = useCallback(
    (canvas: HTMLCanvasElement | null) => canvas?.getContext('2d')?.drawImage(background, 0, 0),
    [background],
  );
  const mountVideo = useCallback(
    (container: HTMLDivElement | null) => {
      if (!container || !video) return;
      container.replaceChildren(video.element);
      video.element.play().catch(console.warn);
    },
    [video],
  );

  return (
    <div className="feed" role="img" aria-label={`Feed: ${kind}`}>
      <canvas ref={drawBackground} {...SCREEN_SIZE_PX} />
      {video && (
        <div
          ref={mountVideo}
          className="feed-video"
          style={{
            top: video.region.y / PIXELS_PER_DP,
            height: video.region.height / PIXELS_PER_DP,
          }}
        />
      )}
    </div>
  );
}
