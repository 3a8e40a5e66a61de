"""Lossy round trips, and the encoding of a stored file."""

import io
from dataclasses import dataclass
from pathlib import Path
from typing import cast

import av
import numpy as np
from PIL import Image, JpegImagePlugin

from classifier.preprocessing import Pixels

STANDARD_LUMA_TABLE_MEAN = 57.625


@dataclass(frozen=True)
class Encoding:
    """`quality` is on the JPEG scale, and 0 when `codec` has none or it is unknown."""

    codec: str
    quality: int = 0


LOSSLESS = Encoding("lossless")


def read_encoding(path: Path) -> Encoding:
    """Return the file's codec; JPEG quality is estimated from the luma quantisation table."""
    with Image.open(path) as image:
        if isinstance(image, JpegImagePlugin.JpegImageFile):
            scale = 100 * float(np.mean(image.quantization[0])) / STANDARD_LUMA_TABLE_MEAN
            return Encoding("jpeg", round(100 - scale / 2 if scale <= 100 else 5000 / scale))
        return Encoding("webp") if image.format in ("WEBP", "AVIF") else LOSSLESS


def compress_jpeg(pixels: Pixels, quality: int, subsampling: str = "4:2:0") -> Pixels:
    buffer = io.BytesIO()
    Image.fromarray(pixels).save(buffer, "JPEG", quality=quality, subsampling=subsampling)
    return np.asarray(Image.open(buffer))


def compress_webp(pixels: Pixels, quality: int) -> Pixels:
    buffer = io.BytesIO()
    Image.fromarray(pixels).save(buffer, "WEBP", quality=quality, method=2)
    return np.asarray(Image.open(buffer))


def compress_h264(pixels: Pixels, quantiser: int) -> Pixels:
    """Round-trip one intra frame. Odd sides lose their last row or column."""
    height, width = (side // 2 * 2 for side in pixels.shape[:2])
    encoder = av.CodecContext.create("libx264", "w")
    encoder.width, encoder.height, encoder.pix_fmt = width, height, "yuv420p"
    encoder.options = {"qp": str(quantiser), "preset": "veryfast", "threads": "1"}
    frame = av.VideoFrame.from_ndarray(np.ascontiguousarray(pixels[:height, :width]), "rgb24")
    packets = [*encoder.encode(frame), *encoder.encode(None)]
    decoder = av.CodecContext.create("h264", "r")
    frames = [decoded for packet in [*packets, None] for decoded in decoder.decode(packet)]
    return cast(Pixels, frames[0].to_ndarray(format="rgb24"))
