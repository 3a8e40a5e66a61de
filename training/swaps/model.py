"""The swap network, and the exported graph that aligns the face for it."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from classifier.mobilenet import build_backbone, get_feature_count
from classifier.model import append_residual, build_head, normalise_pixels
from swaps.geometry import INPUT_SIDE

BLOCK_COUNT = 12


class SwapNetwork(nn.Module):
    """Scores an aligned face, or a window of one. A positive logit means swapped."""

    def __init__(self) -> None:
        super().__init__()
        self.backbone = build_backbone(6, BLOCK_COUNT)
        self.head = build_head(get_feature_count(BLOCK_COUNT))

    def forward(self, faces: Tensor) -> Tensor:
        """Map [N, H, W, C] pixels to logits [N]."""
        features = self.backbone(append_residual(normalise_pixels(faces)))
        logits: Tensor = self.head(features.mean(dim=(2, 3)))
        return logits[:, 0]


class AligningSwapNetwork(nn.Module):
    """Takes `pixels` and `transform` like the other face graphs, since Hermes has no JIT."""

    def __init__(self, network: SwapNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, pixels: Tensor, transform: Tensor) -> Tensor:
        axis = (torch.arange(INPUT_SIDE) + 0.5) * 2 / INPUT_SIDE - 1
        grid = axis[None, :, None] * transform[0, :, 0] + axis[:, None, None] * transform[0, :, 1]
        planes = pixels[..., :3].float().permute(0, 3, 1, 2)
        face = functional.grid_sample(
            planes, (grid + transform[0, :, 2])[None], padding_mode="border", align_corners=False
        )
        # Training sees bytes, and the residual channels amplify a fraction of a grey level.
        logit: Tensor = self.network(face.round().permute(0, 2, 3, 1))
        return logit


def load_network(checkpoint_path: Path) -> SwapNetwork:
    network = SwapNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    return network.eval()
