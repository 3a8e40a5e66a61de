"""The two branches, which train independently, and the exported sum of the views' logits."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from classifier.checkpoint import load_children
from classifier.mobilenet import build_backbone, get_feature_count

# In normalised units (0.008 is one grey level): the residual that maps to half of the range.
RGB_RESIDUAL_SCALE = 0.03
CHROMA_RESIDUAL_SCALE = 0.006
RGB_TO_CHROMA = ((-0.169, -0.331, 0.5), (0.5, -0.419, -0.081))
RESIDUAL_INPUT_COUNT = 8


def normalise_pixels(pixels: Tensor) -> Tensor:
    """Convert NHWC RGB or RGBA values in [0, 255] to NCHW RGB in [-1, 1]."""
    return pixels.float()[..., :3].permute(0, 3, 1, 2) / 127.5 - 1


def compute_residual(images: Tensor, channel_count: int, radius: int, scale: float) -> Tensor:
    """Subtract a box mean and compress the result to (-1, 1), which amplifies faint noise."""
    side = 2 * radius + 1
    kernel = torch.full((channel_count, 1, side, side), 1 / side**2)
    padded = functional.pad(images, (radius,) * 4, mode="reflect")
    residual = images - functional.conv2d(padded, kernel, groups=channel_count)
    return residual / (residual.abs() + scale)


def append_residuals(images: Tensor) -> Tensor:
    """Add the RGB residual and the Cb and Cr residuals, for RESIDUAL_INPUT_COUNT channels."""
    rgb_residual = compute_residual(images, channel_count=3, radius=1, scale=RGB_RESIDUAL_SCALE)
    chroma = functional.conv2d(images, torch.tensor(RGB_TO_CHROMA)[:, :, None, None])
    # Codecs subsample chroma, so its radius is larger.
    chroma_residual = compute_residual(
        chroma, channel_count=2, radius=2, scale=CHROMA_RESIDUAL_SCALE
    )
    return torch.cat([images, rgb_residual, chroma_residual], dim=1)


def build_head(feature_count: int) -> nn.Linear:
    head = nn.Linear(feature_count, 1)
    nn.init.zeros_(head.weight)
    return head


class ContentBranch(nn.Module):
    """Scores the resized crop."""

    BLOCK_COUNT = 15

    def __init__(self) -> None:
        super().__init__()
        self.backbone = build_backbone(3, self.BLOCK_COUNT)
        self.head = build_head(get_feature_count(self.BLOCK_COUNT))

    def forward(self, content: Tensor) -> tuple[Tensor, Tensor]:
        """Map [N, H, W, C] to logits [N] and auxiliary logits per feature cell [N, cells]."""
        features = self.backbone(normalise_pixels(content))
        cell_logits = self.head(features.flatten(2).transpose(1, 2))[..., 0]
        return cell_logits.mean(dim=1), cell_logits


class TileBranch(nn.Module):
    """Scores a set of tiles, of either scale, from the mean and RMS of their features."""

    BLOCK_COUNT = 12

    def __init__(self) -> None:
        super().__init__()
        self.feature_count = get_feature_count(self.BLOCK_COUNT)
        self.backbone = build_backbone(RESIDUAL_INPUT_COUNT, self.BLOCK_COUNT)
        self.head = build_head(2 * self.feature_count)
        self.auxiliary_head = build_head(self.feature_count)

    def forward(self, tiles: Tensor) -> tuple[Tensor, Tensor]:
        """Map [N, T, H, W, C] to logits [N] and auxiliary logits per tile [N, T]."""
        images = normalise_pixels(tiles.flatten(0, 1))
        features = self.backbone(append_residuals(images)).mean(dim=(2, 3))
        features = features.reshape(-1, tiles.shape[1], self.feature_count)
        root_mean_square = (features.square().mean(dim=1) + 1e-4).sqrt()
        logits = self.head(torch.cat([features.mean(dim=1), root_mean_square], dim=1))
        return logits[:, 0], self.auxiliary_head(features)[..., 0]


type Branch = ContentBranch | TileBranch
BRANCH_TYPES: dict[str, type[Branch]] = {"content": ContentBranch, "tiles": TileBranch}
BRANCH_NAMES_BY_VIEW = {"content": "content", "tiles": "tiles", "scaled_tiles": "tiles"}


class Classifier(nn.Module):
    """The exported graph. A positive logit means AI."""

    def __init__(self) -> None:
        super().__init__()
        self.content = ContentBranch()
        self.tiles = TileBranch()
        self.fusion = nn.Linear(3, 1)

    def forward(self, content: Tensor, tiles: Tensor, scaled_tiles: Tensor) -> Tensor:
        view_logits = [self.content(content)[0], self.tiles(tiles)[0], self.tiles(scaled_tiles)[0]]
        logits: Tensor = self.fusion(torch.stack(view_logits, dim=1))
        return logits[:, 0]


def load_classifier(checkpoint_directory: Path) -> Classifier:
    """Load `content.pt`, `tiles.pt` and `fusion.pt` for inference."""
    return load_children(Classifier(), checkpoint_directory)
