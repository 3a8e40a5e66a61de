"""MobileNetV2 (Sandler et al., 2018), truncated after a block's expansion layer.

On a CPU, normalisation and ReLU6 of the wide layers cost as much as the convolutions. So ReLU
replaces ReLU6, and a layer whose statistics are frozen folds them into its kernel.
"""

from itertools import islice

from torch import Tensor, nn
from torch.nn import functional

STEM_CHANNEL_COUNT = 32
EXPANSION_FACTOR = 6
# (output channels, stride) of blocks 1 to 15.
BLOCK_SHAPES = (
    *((24, 2), (24, 1)),
    *((32, 2), (32, 1), (32, 1)),
    *((64, 2), (64, 1), (64, 1), (64, 1)),
    *((96, 1), (96, 1), (96, 1)),
    *((160, 2), (160, 1), (160, 1)),
)


class NormalisedConvolution(nn.Module):
    """Convolution, batch normalisation and, unless `is_linear`, ReLU."""

    def __init__(
        self,
        input_count: int,
        output_count: int,
        kernel_size: int = 1,
        stride: int = 1,
        groups: int = 1,
        is_linear: bool = False,
    ) -> None:
        super().__init__()
        self.is_linear = is_linear
        self.convolution = nn.Conv2d(
            input_count, output_count, kernel_size, stride, kernel_size // 2, 1, groups, bias=False
        )
        self.norm = nn.BatchNorm2d(output_count, eps=1e-3, momentum=0.03)

    def forward(self, features: Tensor) -> Tensor:
        output: Tensor
        if self.norm.training:
            output = self.norm(self.convolution(features))
        else:
            output = self._convolve_folded(features)
        return output if self.is_linear else output.relu_()

    def _convolve_folded(self, features: Tensor) -> Tensor:
        layer, norm = self.convolution, self.norm
        assert norm.running_mean is not None and norm.running_var is not None
        scale = norm.weight / (norm.running_var + norm.eps).sqrt()
        kernel = layer.weight * scale[:, None, None, None]
        bias = norm.bias - norm.running_mean * scale
        return functional.conv2d(
            features, kernel, bias, layer.stride, layer.padding, 1, layer.groups
        )


class InvertedResidual(nn.Module):
    def __init__(self, input_count: int, output_count: int, stride: int) -> None:
        super().__init__()
        hidden_count = input_count * EXPANSION_FACTOR
        self.has_shortcut = stride == 1 and input_count == output_count
        self.layers = nn.Sequential(
            NormalisedConvolution(input_count, hidden_count),
            NormalisedConvolution(hidden_count, hidden_count, 3, stride, groups=hidden_count),
            NormalisedConvolution(hidden_count, output_count, is_linear=True),
        )

    def forward(self, features: Tensor) -> Tensor:
        output: Tensor = self.layers(features)
        return features + output if self.has_shortcut else output


def get_feature_count(block_count: int) -> int:
    return BLOCK_SHAPES[block_count - 1][0] * EXPANSION_FACTOR


def build_backbone(input_count: int, block_count: int) -> nn.Sequential:
    """Return the stem with block 0, blocks 1 to `block_count` and the next expansion layer."""
    channel_count = 16
    stem = nn.Sequential(
        NormalisedConvolution(input_count, STEM_CHANNEL_COUNT, 3, stride=2),
        NormalisedConvolution(STEM_CHANNEL_COUNT, STEM_CHANNEL_COUNT, 3, groups=STEM_CHANNEL_COUNT),
        NormalisedConvolution(STEM_CHANNEL_COUNT, channel_count, is_linear=True),
    )
    backbone = nn.Sequential(stem)
    for output_count, stride in BLOCK_SHAPES[:block_count]:
        backbone.append(InvertedResidual(channel_count, output_count, stride))
        channel_count = output_count
    return backbone.append(NormalisedConvolution(channel_count, get_feature_count(block_count)))


def freeze_backbone(backbone: nn.Sequential, frozen_block_count: int) -> None:
    """Freeze the wide layers' statistics, and all of the first `frozen_block_count` blocks."""
    for module in backbone.modules():
        if isinstance(module, NormalisedConvolution) and not module.is_linear:
            module.norm.eval()
    for block in islice(backbone, frozen_block_count):
        block.eval().requires_grad_(False)
