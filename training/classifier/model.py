"""The two branches, which train independently, and the exported sum of their logits."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from classifier.mobilenet import build_backbone, get_feature_count

# In normalised units: residuals of about four grey levels map to half of the output range.
RESIDUAL_SCALE = 0.03


def normalise_pixels(pixels: Tensor) -> Tensor:
    """Convert NHWC RGB or RGBA values in [0, 255] to NCHW RGB in [-1, 1]."""
    return pixels.float()[..., :3].permute(0, 3, 1, 2) / 127.5 - 1


def append_residual(images: Tensor) -> Tensor:
    """Add three channels of compressed high-pass residual, which amplify faint noise."""
    padded = functional.pad(images, (1, 1, 1, 1), mode="reflect")
    residual = images - functional.conv2d(padded, torch.full((3, 1, 3, 3), 1 / 9), groups=3)
    return torch.cat([images, residual / (residual.abs() + RESIDUAL_SCALE)], dim=1)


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
    """Scores a set of native-resolution tiles from the mean and RMS of their features."""

    BLOCK_COUNT = 12

    def __init__(self) -> None:
        super().__init__()
        self.feature_count = get_feature_count(self.BLOCK_COUNT)
        self.backbone = build_backbone(6, self.BLOCK_COUNT)
        self.head = build_head(2 * self.feature_count)
        self.auxiliary_head = build_head(self.feature_count)

    def forward(self, tiles: Tensor) -> tuple[Tensor, Tensor]:
        """Map [N, T, H, W, C] to logits [N] and auxiliary logits per tile [N, T]."""
        images = append_residual(normalise_pixels(tiles.flatten(0, 1)))
        features = self.backbone(images).mean(dim=(2, 3))
        features = features.reshape(-1, tiles.shape[1], self.feature_count)
        root_mean_square = (features.square().mean(dim=1) + 1e-4).sqrt()
        logits = self.head(torch.cat([features.mean(dim=1), root_mean_square], dim=1))
        return logits[:, 0], self.auxiliary_head(features)[..., 0]


type Branch = ContentBranch | TileBranch
BRANCH_TYPES: dict[str, type[Branch]] = {"content": ContentBranch, "tiles": TileBranch}


class Classifier(nn.Module):
    """The exported graph. A positive logit means AI."""

    def __init__(self) -> None:
        super().__init__()
        self.content = ContentBranch()
        self.tiles = TileBranch()
        self.fusion = nn.Linear(2, 1)

    def forward(self, content: Tensor, tiles: Tensor) -> Tensor:
        branch_logits = torch.stack([self.content(content)[0], self.tiles(tiles)[0]], dim=1)
        logits: Tensor = self.fusion(branch_logits)
        return logits[:, 0]


def load_classifier(checkpoint_directory: Path) -> Classifier:
    """Load `content.pt`, `tiles.pt` and `fusion.pt` for inference."""
    classifier = Classifier()
    for name, module in classifier.named_children():
        module.load_state_dict(torch.load(checkpoint_directory / f"{name}.pt"))
    return classifier.eval()
