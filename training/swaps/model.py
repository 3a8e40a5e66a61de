"""The network of both face tasks, their sum, and the exported graph that aligns the face."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from classifier.checkpoint import load_children
from classifier.mobilenet import build_backbone, get_feature_count
from classifier.model import RESIDUAL_INPUT_COUNT, append_residuals, build_head, normalise_pixels
from swaps.geometry import INPUT_SIDE

BLOCK_COUNT = 12
# The generated-face network is overconfident on unseen sources. Unscaled, its false alarms lower
# the calibration's face slope, which swaps share.
GENERATED_LOGIT_SCALE = 0.6


class FaceNetwork(nn.Module):
    """Scores an aligned face, or a window of one. A positive logit means fake."""

    def __init__(self) -> None:
        super().__init__()
        self.backbone = build_backbone(RESIDUAL_INPUT_COUNT, BLOCK_COUNT)
        self.head = build_head(get_feature_count(BLOCK_COUNT))

    def forward(self, faces: Tensor) -> Tensor:
        """Map [N, H, W, C] pixels to logits [N]."""
        features = self.backbone(append_residuals(normalise_pixels(faces)))
        logits: Tensor = self.head(features.mean(dim=(2, 3)))
        return logits[:, 0]


class FaceClassifier(nn.Module):
    """A face is fake if it is swapped or generated, so the two networks' odds add."""

    def __init__(self) -> None:
        super().__init__()
        self.swap = FaceNetwork()
        self.generated = FaceNetwork()

    def forward(self, faces: Tensor) -> Tensor:
        logits = [self.swap(faces), GENERATED_LOGIT_SCALE * self.generated(faces)]
        return torch.stack(logits).logsumexp(dim=0)


class AligningFaceClassifier(nn.Module):
    """Takes `pixels` and `transform` like the other face graphs, since Hermes has no JIT."""

    def __init__(self, classifier: FaceClassifier) -> None:
        super().__init__()
        self.classifier = classifier

    def forward(self, pixels: Tensor, transform: Tensor) -> Tensor:
        axis = (torch.arange(INPUT_SIDE) + 0.5) * 2 / INPUT_SIDE - 1
        grid = axis[None, :, None] * transform[0, :, 0] + axis[:, None, None] * transform[0, :, 1]
        planes = pixels[..., :3].float().permute(0, 3, 1, 2)
        face = functional.grid_sample(
            planes, (grid + transform[0, :, 2])[None], padding_mode="border", align_corners=False
        )
        # Training sees bytes, and the residual channels amplify a fraction of a grey level.
        logit: Tensor = self.classifier(face.round().permute(0, 2, 3, 1))
        return logit


def load_face_classifier(checkpoint_directory: Path) -> FaceClassifier:
    """Load `swap.pt` and `generated.pt` for inference."""
    return load_children(FaceClassifier(), checkpoint_directory)
