from collections import defaultdict
from pathlib import Path

import av
import numpy as np
from PIL import Image

from corpus.duplicates import compute_clip_hash, compute_hash, is_near_duplicate
from corpus.manifest import read_sources


def draw_image(seed: int) -> Image.Image:
    pixels = np.random.default_rng(seed).integers(256, size=(24, 24, 3), dtype=np.uint8)
    return Image.fromarray(pixels).resize((512, 512))


def write_clip(path: Path, seed: int, side: int) -> Path:
    """Write one black frame, followed by 15 frames of the image for `seed`."""
    images = [Image.new("RGB", (side, side))] + [draw_image(seed).resize((side, side))] * 15
    with av.open(path, "w") as container:
        stream = container.add_stream("libx264", rate=25, width=side, height=side)
        for image in images:
            container.mux(stream.encode(av.VideoFrame.from_ndarray(np.asarray(image))))
        container.mux(stream.encode(None))
    return path


def test_resized_copy_is_a_near_duplicate() -> None:
    references = compute_hash(draw_image(0))[None]
    assert is_near_duplicate(compute_hash(draw_image(0).resize((300, 300))), references)


def test_different_image_is_not_a_near_duplicate() -> None:
    assert not is_near_duplicate(compute_hash(draw_image(1)), compute_hash(draw_image(0))[None])


def test_resized_clip_is_a_near_duplicate(tmp_path: Path) -> None:
    reference = compute_clip_hash(write_clip(tmp_path / "reference.mp4", seed=0, side=256))
    copy = compute_clip_hash(write_clip(tmp_path / "copy.mp4", seed=0, side=128))
    assert reference is not None and copy is not None
    assert is_near_duplicate(copy, reference[None])


def test_clips_that_share_only_a_black_first_frame_are_not_duplicates(tmp_path: Path) -> None:
    reference = compute_clip_hash(write_clip(tmp_path / "reference.mp4", seed=0, side=128))
    other = compute_clip_hash(write_clip(tmp_path / "other.mp4", seed=1, side=128))
    assert reference is not None and other is not None
    assert not is_near_duplicate(other, reference[None])


def test_file_that_is_not_a_clip_has_no_hash(tmp_path: Path) -> None:
    (tmp_path / "text.mp4").write_text("not a video")
    assert compute_clip_hash(tmp_path / "text.mp4") is None


def test_no_uploader_is_in_two_splits() -> None:
    splits_by_uploader = defaultdict(set)
    for source in read_sources():
        splits_by_uploader[source.repository.split("/")[0]].add(source.split)
    assert [name for name, splits in splits_by_uploader.items() if len(splits) > 1] == []
